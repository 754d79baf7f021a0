// Hands a destination to the phone's navigation app.
import type { PlaceRef } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { openDirections } from '../services/platform/systemLinks';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { RefusalDialog } from './RefusalDialog';

export function DirectionsButton({
  to,
  iconOnly,
  ...look
}: { to: PlaceRef; iconOnly?: boolean } & Pick<
  ButtonProps,
  'kind' | 'grow'
>): ReactElement {
  const [refusal, setRefusal] = useState<string | null>(null);
  const open = (): void =>
    void openDirections(to, to.name).catch(() =>
      setRefusal('This phone has no app that gives directions.')
    );
  return (
    <>
      {iconOnly ? (
        <IconButton
          icon="directions"
          label={`Directions to ${to.name}`}
          onPress={open}
        />
      ) : (
        <Button {...look} icon="directions" label="Directions" onPress={open} />
      )}
      <RefusalDialog
        title="No directions"
        refusal={refusal}
        onClose={() => setRefusal(null)}
      />
    </>
  );
}
