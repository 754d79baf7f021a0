// Every note that the driver has written.
import type { NoteSubject } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { List } from '../../../components/List';
import { Row, Titled } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useStored } from '../../../stores/stored';
import { NoteDialog } from '../parts/Notes';

export function NoteList(): ReactElement {
  const notes = useStored('notes');
  const [open, setOpen] = useState<NoteSubject | null>(null);
  return (
    <>
      <List
        items={notes}
        keyOf={({ subject }) => JSON.stringify(subject)}
        renderRow={({ subject, text }) => (
          <Row testID="note" onPress={() => setOpen(subject)}>
            <Titled
              icon={'zoneId' in subject ? 'truck' : 'pin'}
              title={subject.name}
            />
            <Text>{text}</Text>
          </Row>
        )}
        empty={{
          icon: 'note',
          title: 'No notes yet',
          hint: 'Add one to a zone or a door, and it shows the next time that you go there.',
        }}
      />
      {open && <NoteDialog subject={open} onClose={() => setOpen(null)} />}
    </>
  );
}
