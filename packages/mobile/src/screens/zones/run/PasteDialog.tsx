// Takes the day's dockets, or a run sheet, as pasted text.
import { MAX_DOCKETS, isRunSheet } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { SmallPrint } from '../../../components/Text';
import { useDocketPaste } from '../../../hooks/useDocketPaste';
import { useStored } from '../../../stores/stored';

const EXAMPLE = [
  'Level 34, 200 George St by 10:30',
  'Hilton, 20 min',
  '1 Bligh St 9-11am',
].join('\n');

export function PasteDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const hasRun = useStored('run') !== null;
  const { text, setText, isBusy, problem, submit } = useDocketPaste(onClose);
  const isSheet = isRunSheet(text);
  const action = hasRun
    ? 'Add to the run'
    : isSheet
      ? 'Open the run'
      : 'Find the doors';
  return (
    <Dialog
      holdsTypedText
      title={hasRun ? 'Add dockets' : 'Plan a run'}
      onClose={onClose}
    >
      <SmallPrint>
        Paste a list, rows from a spreadsheet, or a run sheet that you were
        sent. Up to {MAX_DOCKETS} dockets.
      </SmallPrint>
      <Field
        autoFocus
        multiline
        numberOfLines={7}
        label="Dockets"
        placeholder={EXAMPLE}
        editable={!isBusy}
        value={text}
        onChangeText={setText}
      />
      {problem && (
        <Banner
          tone="bad"
          text={problem.text}
          actions={
            problem.canPinByHand
              ? [
                  {
                    label: 'Pin them myself',
                    onPress: () => submit({ isByHand: true }),
                  },
                ]
              : []
          }
        />
      )}
      {hasRun && isSheet && (
        <Button
          kind="secondary"
          label="Replace my run with this one"
          disabled={isBusy}
          onPress={() => submit({ replaces: true })}
        />
      )}
      <Button
        label={isBusy ? 'Finding the doors…' : action}
        disabled={isBusy}
        onPress={() => submit()}
      />
    </Dialog>
  );
}
