// A stop's departures. Rows that are no longer live show their timetable times.
import {
  BOARD_REFRESH_MS,
  asScheduled,
  type Departure,
} from '@sydney-transit/shared';
import { boardResource } from '../services/api/live';
import { useResource, type ResourceState } from './useResource';

export function useBoard(stopId: string): ResourceState<Departure[]> {
  const board = useResource(boardResource(stopId), {
    refreshMs: BOARD_REFRESH_MS,
  });
  return board.isOld && board.data
    ? { ...board, data: asScheduled(board.data) }
    : board;
}
