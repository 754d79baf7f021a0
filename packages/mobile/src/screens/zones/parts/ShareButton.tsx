// Hands text to the system's share sheet.
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RefusalDialog } from '../../../components/RefusalDialog';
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
  const [refusal, setRefusal] = useState<string | null>(null);
  const share = (): void =>
    void shareText(text(), name).catch(() =>
      setRefusal('The share sheet did not open. Try again.')
    );
  return (
    <>
      <Button kind="secondary" icon="share" label={label} onPress={share} />
      <RefusalDialog
        title="Not shared"
        refusal={refusal}
        onClose={() => setRefusal(null)}
      />
    </>
  );
}
