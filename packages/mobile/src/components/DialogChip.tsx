// A chip that opens a dialog.
import { useState, type ReactElement } from 'react';
import { Chip, type ChipProps } from './Chip';

interface Props extends Omit<ChipProps, 'onPress'> {
  children: (close: () => void) => ReactElement;
}

export function DialogChip({ children, ...chip }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip {...chip} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
