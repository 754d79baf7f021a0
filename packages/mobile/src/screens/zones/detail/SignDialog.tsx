// Takes a sign's wording, picked or typed, and shows the week that it means before saving.
import {
  MAX_SIGN_LENGTH,
  formatDuration,
  parseSign,
  withSightings,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { sightingOf } from '../../../stores/seen';
import { WeekStrip } from '../parts/WeekStrip';

interface Props {
  zone: LoadingZone;
  /** The wordings that the zone is already thought to have. */
  known: string[];
  vehicle: Vehicle;
  now: number;
  onSave: (sign: string) => void;
  onClose: () => void;
}

const EXAMPLE = 'Loading Zone 7am-3pm Mon-Fri';

/** A driver types one panel to a line; a stored sign has bars between them. */
const toLines = (sign: string): string => sign.replace(/\s*\|\s*/g, '\n');
const toSign = (typed: string): string =>
  typed
    .split(/[\n|]/)
    .map(panel => panel.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(' | ');

function Panels({ sign }: { sign: string }): ReactElement {
  return (
    <Stack>
      {toLines(sign)
        .split('\n')
        .map((panel, index) => (
          <Text key={index} variant="strong">
            {panel}
          </Text>
        ))}
    </Stack>
  );
}

export function SignDialog({
  zone,
  known,
  vehicle,
  now,
  onSave,
  onClose,
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const sign = toSign(typed);
  const { panels, maxStayMin } = parseSign(sign);
  const isUnderstood = panels.every(({ kind }) => kind !== 'unreadable');
  const check = (wording: string): void => {
    setTyped(wording);
    setIsChecking(true);
  };

  if (isChecking && isUnderstood) {
    const [seen] = withSightings([zone], [sightingOf(zone.id, sign)]);
    return (
      <Dialog holdsTypedText title="Is this the sign?" onClose={onClose}>
        <Panels sign={sign} />
        <Text tone="muted">
          {maxStayMin === null
            ? 'No loading at any time.'
            : `A goods vehicle may stay ${formatDuration(maxStayMin)}.`}
        </Text>
        <WeekStrip zone={seen} vehicle={vehicle} at={now} />
        <Button label="Save sign" onPress={() => onSave(sign)} />
        <Button
          kind="plain"
          label="Change the wording"
          onPress={() => setIsChecking(false)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="What does the sign say?"
      holdsTypedText={sign !== ''}
      onClose={onClose}
    >
      {known.map(wording => (
        <Row
          key={wording}
          testID="known-sign"
          onPress={() => check(toLines(wording))}
        >
          <Panels sign={wording} />
        </Row>
      ))}
      <Section title={known.length > 0 ? 'Or type it' : 'Type it'}>
        <Stack>
          <Field
            multiline
            label="The sign's wording"
            maxLength={MAX_SIGN_LENGTH}
            value={typed}
            onChangeText={text => {
              setTyped(text);
              setIsChecking(false);
            }}
          />
          {isChecking ? (
            <Banner
              tone="bad"
              text={`That wording is not understood. Start each line with the panel's name, as in "${EXAMPLE}".`}
            />
          ) : (
            <SmallPrint>One panel to a line, such as "{EXAMPLE}".</SmallPrint>
          )}
        </Stack>
      </Section>
      <Button
        label="Show the week"
        disabled={sign === ''}
        onPress={() => check(typed)}
      />
    </Dialog>
  );
}
