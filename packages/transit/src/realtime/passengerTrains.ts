// Sydney Trains reports everything on its tracks, whether or not it can be
// boarded. Its non-revenue routes need no rule here: no timetable has them.
import { isHiddenTrip } from '../timetable/tfnsw';

export const SYDNEY_TRAINS = 'sydneytrains';

/** The fifth part of a trip id is the set type. */
const FREIGHT_OR_UNTIMETABLED = /^([^.]+\.){4}[FW]\.|^NonTimetabled\./;

export function carriesPassengers(feedName: string, tripId: string): boolean {
  return (
    feedName !== SYDNEY_TRAINS ||
    !(FREIGHT_OR_UNTIMETABLED.test(tripId) || isHiddenTrip(tripId, ''))
  );
}
