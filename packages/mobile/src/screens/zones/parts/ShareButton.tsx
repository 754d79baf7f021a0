// Hands text to the system's share sheet.
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useRefusal } from '../../../components/useRefusal';
import { shareText } from '../../../services/platform/systemLinks';

export function ShareButton({
  label,
  name,
  text,
}: {
  label: string;
  /** Of the file, where it is saved as one. */
  name: string;
  text: () => string;
}): ReactElement {
  const [refusal, refuse] = useRefusal('Not shared');
  const share = (): void =>
    void shareText(text(), name).catch(() =>
      refuse('The share sheet did not open. Try again.')
    );
  return (
    <>
      <Button kind="secondary" icon="share" label={label} onPress={share} />
      {refusal}
    </>
  );
}
