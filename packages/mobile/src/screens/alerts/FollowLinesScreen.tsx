// The picker of lines to follow. Each tick takes effect at once.
import {
  MAX_FOLLOWED_LINES,
  MAX_SEARCH_LENGTH,
  toggleFollowedLine,
  type FollowedLine,
  type Line,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Inline, Stack } from '../../components/Stack';
import { LineTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { MODE_NAMES } from '../../helpers/modes';
import { useLineSearch } from '../../hooks/useAlerts';
import { askToNotify } from '../../hooks/usePushProblem';
import type { ScreenProps } from '../routes';
import { getStored, setStored, useStored } from '../../stores/stored';
import { TOUCH_TARGET } from '../../theme/tokens';

function toggle(line: FollowedLine): void {
  const before = getStored('followedLines');
  const after = toggleFollowedLine(before, line);
  if (!after) return;
  setStored('followedLines', after);
  if (before.length === 0 && getStored('preferences').notificationsOn)
    askToNotify();
}

interface LineRowProps {
  line: Line;
  followed: boolean;
  disabled: boolean;
}

function LineRow({ line, followed, disabled }: LineRowProps): ReactElement {
  return (
    <Row
      testID="line"
      role="checkbox"
      selected={followed}
      disabled={disabled}
      spokenLabel={`${line.name}, ${MODE_NAMES[line.mode]}, ${line.description}`}
      onPress={() => toggle(line)}
    >
      <Inline gap="snug">
        <Inline wrap grow>
          <LineTag service={{ ...line, routeName: line.name }} />
          <Text variant="detail" style={{ flexGrow: 1, flexBasis: 140 }}>
            {line.description}
          </Text>
        </Inline>
        <Icon
          name={followed ? 'check' : 'plus'}
          tone={followed ? 'link' : 'muted'}
        />
      </Inline>
    </Row>
  );
}

function Following({
  lines,
}: {
  lines: readonly FollowedLine[];
}): ReactElement {
  return (
    <Section title="Following">
      <Inline wrap>
        {lines.map(line => (
          <Chip
            key={line.lineId}
            selected
            icon="close"
            label={line.name}
            spokenLabel={`Stop following ${line.name}`}
            onPress={() => toggle(line)}
          />
        ))}
        {lines.length === 0 && (
          // As tall as a chip, so that the first tick does not move the list.
          <Stack style={{ minHeight: TOUCH_TARGET, justifyContent: 'center' }}>
            <Text tone="muted">None yet. Tap a line below.</Text>
          </Stack>
        )}
      </Inline>
    </Section>
  );
}

export function FollowLinesScreen({
  navigation,
}: ScreenProps<'FollowLines'>): ReactElement {
  const [text, setText] = useState('');
  const search = useLineSearch(text);
  const followed = useStored('followedLines');
  const isFull = followed.length >= MAX_FOLLOWED_LINES;
  const isBlank = text.trim() === '';
  return (
    <Screen title="Follow lines" onBack={() => navigation.goBack()}>
      <Stack pinned>
        <Field
          label="Line or bus number"
          icon="search"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
        />
        {isFull && (
          <Banner
            tone="caution"
            icon="info"
            text={`You can follow up to ${MAX_FOLLOWED_LINES} lines. Remove one to add another.`}
          />
        )}
      </Stack>
      <List
        resource={search}
        items={search.data}
        keyOf={line => line.lineId}
        header={
          <>
            {isBlank && <Following lines={followed} />}
            {isBlank && <Section title="Rail and ferry lines" />}
          </>
        }
        renderRow={line => {
          const isFollowed = followed.some(
            ({ lineId }) => lineId === line.lineId
          );
          return (
            <LineRow
              line={line}
              followed={isFollowed}
              disabled={isFull && !isFollowed}
            />
          );
        }}
        empty={{
          icon: 'search',
          title: isBlank ? 'Search for a line' : 'No such line',
          hint: 'Type a number such as T1 or 333, or a place that the line is named for.',
        }}
      />
    </Screen>
  );
}
