// The way in to a run from the zones' own sheet.
import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { DialogChip } from '../../../components/DialogChip';
import { setStored, useStored } from '../../../stores/stored';
import { PasteDialog } from './PasteDialog';

export function RunChip(): ReactElement {
  const run = useStored('run');
  return run ? (
    <Chip
      selected
      icon="plan"
      label={`Your run · ${run.dockets.length} to go`}
      onPress={() => setStored('isRunShown', true)}
    />
  ) : (
    <DialogChip icon="plan" label="Plan a run">
      {close => <PasteDialog onClose={close} />}
    </DialogChip>
  );
}
