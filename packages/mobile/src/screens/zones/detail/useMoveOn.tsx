// Sends the driver on from a zone that is no use, in one tap that can be undone.
import {
  describeTravel,
  shortStreetName,
  type LoadingZone,
} from '@sydney-transit/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { markFull, saveSighting, sightingOf } from '../../../stores/seen';
import type { Scene } from '../parts/scene';

export type Reason = 'full' | 'gone' | 'notOpen';

const REASONS = {
  full: { words: 'is full', note: markFull },
  gone: {
    words: 'is gone',
    note: (id: string) => saveSighting(sightingOf(id, null)),
  },
  notOpen: { words: 'is not open', note: () => () => {} },
};

interface Move {
  text: string;
  undo: () => void;
}

interface MoveOn {
  moveOn: (scene: Scene, zone: LoadingZone, reason: Reason) => void;
  /** Says what was noted and what is offered, until `dismiss`. */
  banner: ReactElement | null;
  dismiss: () => void;
}

export function useMoveOn(
  selectId: (zoneId: string | undefined) => void
): MoveOn {
  const [move, setMove] = useState<Move | null>(null);
  const dismiss = useCallback(() => setMove(null), []);
  const moveOn = (scene: Scene, zone: LoadingZone, reason: Reason): void => {
    const { words, note } = REASONS[reason];
    const next = scene.nextAfter(zone);
    const forget = note(zone.id);
    const offer = next ? ` Next best: ${describeTravel(next.drive)}` : '';
    selectId(next?.zone.id);
    setMove({
      text: `${shortStreetName(zone.street)} ${words}.${offer}`,
      undo: () => {
        forget();
        dismiss();
        selectId(zone.id);
      },
    });
  };
  const banner = move && (
    <Banner
      text={move.text}
      actions={[{ label: 'Undo', onPress: move.undo }]}
    />
  );
  return { moveOn, banner, dismiss };
}
