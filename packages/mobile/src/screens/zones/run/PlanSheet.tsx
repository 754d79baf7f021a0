// The run's sheet: the stop at hand while it is driven, then the rest of the plan.
import {
  ZONE_WORDING,
  afterStarting,
  formatCount,
  withUndelivered,
  writeSheet,
  type Docket,
  type Run,
} from '@sydney-transit/shared';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipLine } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SheetList } from '../../../components/map/MapSheet';
import { Empty, Loading, Placeholder } from '../../../components/Placeholder';
import { Row, Titled } from '../../../components/Row';
import { Inline, Stack } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { now } from '../../../stores/clock';
import {
  changeRun,
  replaceRun,
  setRunFields,
  type Planned,
} from '../../../stores/run';
import type { Stage } from '../parts/scene';
import { ShareButton } from '../parts/ShareButton';
import { TapGuard } from '../parts/TapGuard';
import { ZoneBanners } from '../parts/ZoneBanners';
import { DocketLines } from './DocketLines';
import { planRows, type PlanRow } from './planRows';
import { AddChip, EndButton } from './RunActions';
import { RunOptions } from './RunOptions';
import { RunSummary } from './RunSummary';
import { StopRow, type ShownStop } from './StopRow';

interface Props {
  stage: Stage;
  run: Run;
  planned: Planned | null;
  stops: ShownStop[];
  /** The next stop, or the one that the van is at. */
  card: ReactNode;
  onEdit: (docket: Docket) => void;
}

const HEADINGS = {
  unplanned: 'Not planned',
  stop: 'Stops',
  delivered: 'Delivered',
};

function Share({
  planned: { request, plan },
}: {
  planned: Planned;
}): ReactElement {
  return (
    <ShareButton
      label="Share"
      name="delivery-run.txt"
      text={() => writeSheet(request, plan)}
    />
  );
}

/** The plan in a glance, or why there is none. */
function Outlook({
  stage,
  run,
  planned,
}: Pick<Props, 'stage' | 'run' | 'planned'>): ReactElement | null {
  const { dockets, delivered, driving } = run;
  if (dockets.length === 0 && !driving?.visit)
    return (
      <TapGuard>
        <Empty
          icon="check"
          title="Run finished"
          hint={`${formatCount(delivered.length, 'docket')} delivered from ${formatCount(driving?.stopsMade ?? 0, 'stop')}.`}
          action={{ label: 'Clear the run', onPress: () => replaceRun(null) }}
        />
      </TapGuard>
    );
  if (stage.vehicle === 'passengerVehicle')
    return <Banner tone="warning" text={ZONE_WORDING.passenger} />;
  if (stage.zones.length === 0)
    return (
      <Placeholder
        resource={stage.resource}
        empty={{ icon: 'truck', title: 'No zones' }}
      />
    );
  if (!planned)
    return (
      <Stack gap="none">
        <Text variant="title" role="status">
          Planning the stops…
        </Text>
        <Loading />
      </Stack>
    );
  if (planned.request.dockets.length === 0) return null;
  return (
    <RunSummary plan={planned.plan}>
      {!driving && (
        <TapGuard>
          <Inline wrap>
            <Share planned={planned} />
            <Button
              grow
              label="Start the run"
              onPress={() => changeRun(held => afterStarting(held, now()))}
            />
          </Inline>
        </TapGuard>
      )}
    </RunSummary>
  );
}

export function PlanSheet({
  stage,
  run,
  planned,
  stops,
  card,
  onEdit,
}: Props): ReactElement {
  const startsAt = planned?.plan.startsAt ?? stage.now;
  const rowOf = (row: PlanRow): ReactElement => {
    if (row.kind === 'stop')
      return (
        <StopRow
          stop={row.stop}
          today={startsAt}
          onOpenZone={() => stage.select(row.stop.zone)}
          onEdit={onEdit}
        />
      );
    const { docket } = row;
    if (row.kind === 'unplanned')
      return (
        <Row testID="unplanned" onPress={() => onEdit(docket)}>
          <DocketLines docket={docket} reason={row.reason} />
        </Row>
      );
    const undo = (): void => changeRun(held => withUndelivered(held, docket));
    return (
      <Row
        greyed
        testID="delivered"
        actions={
          <IconButton
            icon="refresh"
            label={`Not delivered after all: ${docket.text}`}
            onPress={undo}
          />
        }
      >
        <Titled muted icon="check" title={docket.text} />
      </Row>
    );
  };
  return (
    <SheetList
      items={planRows(run, planned, stops)}
      keyOf={({ key }) => key}
      getItemType={({ kind }) => kind}
      header={
        <>
          {card}
          <Outlook stage={stage} run={run} planned={planned} />
          <ChipLine>
            <Chip
              icon="list"
              label="Dockets"
              onPress={() => setRunFields({ isChecking: true })}
            />
            <AddChip />

            <RunOptions run={run} vehicle={stage.vehicle} now={stage.now} />
          </ChipLine>
          <ZoneBanners resource={stage.resource} at={startsAt} />
        </>
      }
      headingOf={({ kind }) => HEADINGS[kind]}
      renderRow={rowOf}
      footer={
        <>
          <SmallPrint>
            {ZONE_WORDING.signWins} {ZONE_WORDING.ticket}
          </SmallPrint>
          {run.driving && planned && stops.length > 0 && (
            <Share planned={planned} />
          )}
          {run.dockets.length > 0 && <EndButton run={run} />}
        </>
      }
    />
  );
}
