// Your record: the driver's stops, the signs that they saw, and their notes.
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import type { ScreenProps } from '../routes';
import { NoteList } from './record/NoteList';
import { SightingList } from './record/SightingList';
import { StopList } from './record/StopList';

const PARTS = [
  { value: 'stops', label: 'Stops', icon: 'timer' },
  { value: 'signs', label: 'Signs', icon: 'check' },
  { value: 'notes', label: 'Notes', icon: 'note' },
] as const;

export function KerbRecordScreen({
  navigation,
}: ScreenProps<'KerbRecord'>): ReactElement {
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('stops');
  return (
    <Screen title="Your record" onBack={() => navigation.goBack()}>
      <Stack pinned>
        <Segments
          label="What to show"
          options={PARTS}
          value={part}
          onChange={setPart}
        />
      </Stack>
      {part === 'stops' && <StopList />}
      {part === 'signs' && <SightingList />}
      {part === 'notes' && <NoteList />}
    </Screen>
  );
}
