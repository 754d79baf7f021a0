// What the phone's picker and its browser twin both take.

export interface DateTimePickerProps {
  mode: 'datetime' | 'time';
  /** The control's name for screen readers. */
  label: string;
  /** An instant, shown and picked as Sydney's wall time. */
  value: number;
  onChange: (instant: number) => void;
  minimum?: number;
  maximum?: number;
}
