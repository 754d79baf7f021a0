// The dockets as they were understood, with the doubtful ones first.
import {
  doubtfulFirst,
  formatCount,
  withDocketChanged,
  withoutDocket,
  type Docket,
  type Run,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipLine } from '../../../components/Chip';
import { SheetList } from '../../../components/map/MapSheet';

import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { changeRun, setRunFields } from '../../../stores/run';
import type { Stage } from '../parts/scene';
import { Card, CardPart } from './Card';
import { DocketLines } from './DocketLines';
import { AddChip, EndButton } from './RunActions';
import { RunOptions } from './RunOptions';

interface Props {
  stage: Stage;
  run: Run;
  onEdit: (docket: Docket) => void;
  onFindDoor: (docket: Docket) => void;
}

function Fixes({
  docket,
  onFindDoor,
}: {
  docket: Docket;
  onFindDoor: () => void;
}): ReactElement {
  const { id, door, text } = docket;
  return (
    <Inline wrap>
      {door && (
        <Chip
          icon="check"
          label="It's right"
          spokenLabel={`It's right: ${text}`}
          onPress={() =>
            changeRun(run => withDocketChanged(run, id, { doubt: null }))
          }
        />
      )}
      <Chip
        icon="search"
        label="Find the door"
        spokenLabel={`Find the door: ${text}`}
        onPress={onFindDoor}
      />
      {!door && (
        <Chip
          icon="bin"
          label="Remove"
          spokenLabel={`Remove: ${text}`}
          onPress={() => changeRun(run => withoutDocket(run, id))}
        />
      )}
    </Inline>
  );
}

export function CheckSheet({
  stage,
  run,
  onEdit,
  onFindDoor,
}: Props): ReactElement {
  const { dockets, headings, driving } = run;
  const doubtful = dockets.filter(({ doubt }) => doubt);

  const verdict =
    doubtful.length > 0
      ? `${doubtful.length} to check`
      : 'Every door was found';
  return (
    <SheetList
      items={doubtfulFirst(dockets)}
      keyOf={({ id }) => String(id)}
      header={
        <>
          <Inline wrap>
            <Stack grow gap="none" style={{ minWidth: 130 }}>
              <Text variant="title" role="heading">
                {formatCount(dockets.length, 'docket')}
              </Text>
              <Text
                variant="tag"
                tone={doubtful.length > 0 ? 'caution' : 'good'}
                role="status"
              >
                {dockets.length > 0 ? verdict : ''}
              </Text>
            </Stack>
            <Button
              label={driving ? 'Back to the run' : 'Plan the run'}
              disabled={dockets.length === 0 && !driving}
              onPress={() => setRunFields({ isChecking: false, headings: [] })}
            />
          </Inline>
          <ChipLine>
            <RunOptions run={run} vehicle={stage.vehicle} now={stage.now} />
            <AddChip />
          </ChipLine>
          {headings.length > 0 && (
            <Banner
              text={`Read as a heading, not a docket: ${headings.map(line => `“${line}”`).join(', ')}`}
            />
          )}
        </>
      }
      renderRow={docket => (
        <Card testID="docket">
          <CardPart onPress={() => onEdit(docket)}>
            <DocketLines docket={docket} />
          </CardPart>
          {docket.doubt ? (
            <CardPart>
              <Fixes docket={docket} onFindDoor={() => onFindDoor(docket)} />
            </CardPart>
          ) : null}
        </Card>
      )}
      footer={<EndButton run={run} />}
    />
  );
}
