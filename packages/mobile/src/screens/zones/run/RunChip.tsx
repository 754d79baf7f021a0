// The way in to a run from the zones' own sheet.
import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { setStored, useStored } from '../../../stores/stored';
import { PasteDialog } from './PasteDialog';

export function RunChip(): ReactElement {
  const run = useStored('run');
  const [isPasting, setIsPasting] = useState(false);
  return (
    <>
      <Chip
        icon="plan"
        selected={run !== null}
        label={run ? `Your run · ${run.dockets.length} to go` : 'Plan a run'}
        onPress={() =>
          run ? setStored('isRunShown', true) : setIsPasting(true)
        }
      />
      {isPasting && <PasteDialog onClose={() => setIsPasting(false)} />}
    </>
  );
}
