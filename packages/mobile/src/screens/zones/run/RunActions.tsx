// Adding to a run, and ending it.
import { formatCount, type Run } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { DialogChip } from '../../../components/DialogChip';
import { replaceRun } from '../../../stores/run';
import { PasteDialog } from './PasteDialog';

export function AddChip(): ReactElement {
  return (
    <DialogChip icon="plus" label="Add dockets">
      {close => <PasteDialog onClose={close} />}
    </DialogChip>
  );
}

export function EndButton({ run }: { run: Run }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        label="End this run"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          title="End this run?"
          message={`This forgets the ${formatCount(run.dockets.length, 'docket')} still to deliver. Your record of stops is kept.`}
          confirmLabel="End the run"
          onConfirm={() => replaceRun(null)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
