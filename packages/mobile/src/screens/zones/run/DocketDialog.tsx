// Changes one docket: its words, its door and its times.
import {
  formatMinuteOfDay,
  readClock,
  withDocketChanged,
  withoutDocket,
  type Docket,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field, FieldButton } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { changeRun } from '../../../stores/run';

interface Props {
  docket: Docket;
  onFindDoor: () => void;
  onClose: () => void;
}

const CLOCK = {
  read: readClock,
  write: formatMinuteOfDay,
  keyboardType: 'numbers-and-punctuation',
  empty: 'Any time',
  hint: 'Write a time such as 10:30 or 2pm.',
} as const;

const TIMES = [
  { name: 'latest', label: 'Deliver by', ...CLOCK },
  { name: 'earliest', label: 'Not before', ...CLOCK },
  {
    name: 'minutes',
    label: 'Minutes at the door',
    read: (text: string) => (/^\d{1,3}$/.test(text) ? Number(text) : null),
    write: String,
    keyboardType: 'number-pad',
    empty: 'The usual',
    hint: 'Write a whole number of minutes.',
  },
] as const;

export function DocketDialog({
  docket,
  onFindDoor,
  onClose,
}: Props): ReactElement {
  const [text, setText] = useState(docket.text);
  const [typed, setTyped] = useState(() =>
    TIMES.map(({ name, write }) => {
      const value = docket[name];
      return value === null ? '' : write(value);
    })
  );
  const [wasRefused, setWasRefused] = useState(false);
  const values = TIMES.map(({ read }, index) => read(typed[index].trim()));
  const isWrong = (index: number): boolean =>
    typed[index].trim() !== '' && values[index] === null;
  const words = text.replace(/\s+/g, ' ').trim();

  const saveThen = (next: () => void) => (): void => {
    if (TIMES.some((_, index) => isWrong(index))) return setWasRefused(true);
    const [latest, earliest, minutes] = values;
    const change = { text: words || docket.text, latest, earliest, minutes };
    changeRun(run => withDocketChanged(run, docket.id, change));
    next();
  };
  const remove = (): void => {
    changeRun(run => withoutDocket(run, docket.id));
    onClose();
  };
  return (
    <Dialog holdsTypedText title={`Docket ${docket.id + 1}`} onClose={onClose}>
      <Field
        multiline
        label="The docket's words"
        value={text}
        onChangeText={setText}
      />
      <Section title="Door">
        <FieldButton
          label="Find the door"
          value={docket.door?.address}
          onPress={saveThen(onFindDoor)}
        />
      </Section>
      {TIMES.map(({ label, keyboardType, empty, hint }, index) => (
        <Section key={label} title={label}>
          <Field
            label={label}
            placeholder={empty}
            keyboardType={keyboardType}
            value={typed[index]}
            onChangeText={value =>
              setTyped(typed.map((old, each) => (each === index ? value : old)))
            }
          />
          {wasRefused && isWrong(index) && (
            <Text variant="detail" tone="bad" role="alert">
              {hint}
            </Text>
          )}
        </Section>
      ))}
      <Button label="Save" onPress={saveThen(onClose)} />
      <Button
        kind="destructive"
        icon="bin"
        label="Remove from the run"
        onPress={remove}
      />
    </Dialog>
  );
}
