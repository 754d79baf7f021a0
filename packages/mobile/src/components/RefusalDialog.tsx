// Says why something could not be done.
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  title?: string;
  refusal: string | null;
  onClose: () => void;
}

export function RefusalDialog({
  title = 'Not saved',
  refusal,
  onClose,
}: Props): ReactElement | null {
  if (refusal === null) return null;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{refusal}</Text>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}
