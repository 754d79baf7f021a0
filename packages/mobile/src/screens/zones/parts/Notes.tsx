// A driver's private note on a zone or a door: shown, and written.
import {
  LONGEST_NOTE,
  noteOn,
  type LoadingZone,
  type NoteSubject,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { DialogChip } from '../../../components/DialogChip';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { saveNote } from '../../../stores/seen';
import { useStored } from '../../../stores/stored';

interface Props {
  subject: NoteSubject;
}

export function zoneSubject({
  id,
  street,
}: Pick<LoadingZone, 'id' | 'street'>): NoteSubject {
  return { zoneId: id, name: street };
}

export function NoteLine({
  subject,
  oneLine,
}: Props & { oneLine?: boolean }): ReactElement | null {
  const text = noteOn(useStored('notes'), subject);
  if (text === null) return null;
  return (
    <Inline gap="hair">
      <Icon name="note" size={18} />
      <Text
        variant={oneLine ? 'detail' : 'body'}
        numberOfLines={oneLine ? 1 : undefined}
      >
        {text}
      </Text>
    </Inline>
  );
}

export function NoteDialog({
  subject,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const saved = noteOn(useStored('notes'), subject) ?? '';
  const [text, setText] = useState(saved);
  const save = (kept: string): void => {
    saveNote(subject, kept);
    onClose();
  };
  return (
    <Dialog
      title={`Note on ${subject.name}`}
      holdsTypedText={text !== saved}
      onClose={onClose}
    >
      <Field
        autoFocus
        multiline
        label="Your note"
        maxLength={LONGEST_NOTE}
        value={text}
        onChangeText={setText}
      />
      <SmallPrint>
        It stays on this phone, and shows the next time that you come here.
      </SmallPrint>
      <Button label="Save note" onPress={() => save(text)} />
      {saved !== '' && (
        <Button kind="plain" label="Delete note" onPress={() => save('')} />
      )}
    </Dialog>
  );
}

export function NoteChip({ subject }: Props): ReactElement {
  return (
    <DialogChip
      icon="note"
      label={'zoneId' in subject ? 'Zone note' : 'Door note'}
    >
      {close => <NoteDialog subject={subject} onClose={close} />}
    </DialogChip>
  );
}
