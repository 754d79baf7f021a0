// Hands a destination to the phone's navigation app.
import type { PlaceRef } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { openDirections } from '../services/platform/systemLinks';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { useRefusal } from './useRefusal';

export function DirectionsButton({
  to,
  iconOnly,
  ...look
}: { to: PlaceRef; iconOnly?: boolean } & Pick<
  ButtonProps,
  'kind' | 'grow'
>): ReactElement {
  const [refusal, refuse] = useRefusal('No directions');
  const open = (): void =>
    void openDirections(to, to.name).catch(() =>
      refuse('This phone has no app that gives directions.')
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
      {refusal}
    </>
  );
}
