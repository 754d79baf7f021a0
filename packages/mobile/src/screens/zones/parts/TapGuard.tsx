// Ignores taps for a moment after it appears. A button that comes up under a
// thumb must not take the second half of a double tap.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Stack } from '../../../components/Stack';

export const TAP_GUARD_MS = 500;

export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack gap="snug" style={{ pointerEvents: isArmed ? 'auto' : 'none' }}>
      {children}
    </Stack>
  );
}
