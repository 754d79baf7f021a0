// The stop that the van is at: the time left, and the doors to walk to.
import {
  PUT_BACK_MIN,
  afterLeaving,
  withPutBack,
  type Docket,
  type Visit,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Inline, Stack } from '../../../components/Stack';
import { SmallPrint } from '../../../components/Text';
import { endStop } from '../../../services/stopTimer';
import { now } from '../../../stores/clock';
import { changeRun } from '../../../stores/run';
import { useStored } from '../../../stores/stored';
import { space } from '../../../theme/tokens';
import { TapGuard } from '../parts/TapGuard';
import { Countdown, WarningTrouble } from '../stop/Countdown';
import { DocketLines } from './DocketLines';

interface Props {
  visit: Visit;
  dockets: Docket[];
  onEdit: (docket: Docket) => void;
}

export function VisitCard({ visit, dockets, onEdit }: Props): ReactElement {
  const timer = useStored('stopTimer');
  const stop = timer?.startedAt === visit.startedAt ? timer : null;
  const leave = (): void => {
    changeRun(run => afterLeaving(run, now()));
    if (stop) endStop();
  };
  return (
    <Stack testID="this-stop">
      {stop ? (
        <Countdown stop={stop} />
      ) : (
        <Banner
          tone="caution"
          icon="info"
          text="This stop's timer has ended. Put back any docket that was not delivered."
        />
      )}
      {stop && <WarningTrouble />}
      <TapGuard>
        <Button label="I've left" onPress={leave} />
        {dockets.map(docket => {
          const door = visit.doors.find(each => each.docket === docket.id)!;
          const { isPutBack } = door;
          return (
            <Row
              key={docket.id}
              greyed={isPutBack}
              onPress={() => onEdit(docket)}
              actions={
                <Inline style={{ paddingRight: space.tight }}>
                  <Chip
                    role="checkbox"
                    label="Later"
                    spokenLabel={`Put back for later: ${docket.text}`}
                    selected={isPutBack}
                    onPress={() =>
                      changeRun(run => withPutBack(run, docket.id, !isPutBack))
                    }
                  />
                </Inline>
              }
            >
              <DocketLines docket={docket} walk={door} />
              {isPutBack && (
                <SmallPrint>Planned again after {PUT_BACK_MIN} min</SmallPrint>
              )}
            </Row>
          );
        })}
      </TapGuard>
    </Stack>
  );
}
