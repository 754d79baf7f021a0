// Says why something could not be done.
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Render the dialog: it is open once a reason has been given. */
export function useRefusal(
  title: string
): [dialog: ReactElement | null, refuse: (reason: string | null) => void] {
  const [reason, setReason] = useState<string | null>(null);
  const close = (): void => setReason(null);
  const dialog =
    reason === null ? null : (
      <Dialog title={title} onClose={close}>
        <Text>{reason}</Text>
        <Button label="OK" onPress={close} />
      </Dialog>
    );
  return [dialog, setReason];
}
