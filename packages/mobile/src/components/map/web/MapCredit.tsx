// Says whose the base map is, in the corner of what nothing covers.
import type { ReactElement } from 'react';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  text: string;
  /** How much of the map is covered from below. */
  bottom: number;
}

export function MapCredit({ text, bottom }: Props): ReactElement {
  const { map } = useTheme();
  return (
    <div
      style={{
        position: 'absolute',
        left: 8,
        bottom: bottom + 4,
        zIndex: 1000,
        padding: '1px 4px',
        borderRadius: 4,
        font: '11px Inter-Regular',
        color: map.label,
        background: map.land,
        pointerEvents: 'none',
      }}
    >
      {text}
    </div>
  );
}
