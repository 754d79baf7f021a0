// A stop's departures. Rows that are no longer live show their timetable times.
import {
  BOARD_REFRESH_MS,
  asScheduled,
  type Departure,
  type TransitMode,
} from '@sydney-transit/shared';
import { boardResource } from '../services/api/live';
import {
  useResource,
  withoutReply,
  type ResourceState,
  type ResourceStatus,
} from './useResource';

export function hasLeftTimetable({ failure }: ResourceStatus): boolean {
  return failure?.status === 404;
}

/** Until a mode's own rows come, those of the whole board stand in. */
export function useBoard(
  stopId: string,
  mode?: TransitMode
): ResourceState<Departure[]> & { modes: TransitMode[] } {
  const board = useResource(boardResource(stopId, mode), {
    refreshMs: BOARD_REFRESH_MS,
    keepPrevious: true,
    acceptsStored: ({ id }) => id === boardResource(stopId).id,
  });
  const modes = board.meta?.modes ?? [];
  if (hasLeftTimetable(board)) return { ...withoutReply(board), modes: [] };
  const rows = board.data?.filter(row => !mode || row.mode === mode);
  if (!rows || (rows.length === 0 && board.loading))
    return { ...withoutReply(board), modes };
  return { ...board, modes, data: board.isOld ? asScheduled(rows) : rows };
}
