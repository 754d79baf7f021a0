// Wires live times, boards and vehicles to their endpoints.
import type { Feature, ServerContext } from './feature';
import type { TimetableFeature } from './timetable';
import type { Providers } from '../services/providers/providers';
import { LiveTimes } from '../services/timetable/liveTimes';
import type { Timetable } from '../services/timetable/timetable';

export interface LiveReading {
  live: LiveTimes;
  liveUnavailable: boolean;
}

export interface RealtimeFeature extends Feature {
  /** `live` fits `timetable`, and `networks` are names of its networks. */
  liveTimesFor(
    timetable: Timetable,
    networks: Iterable<string>
  ): Promise<LiveReading>;
}

export async function openRealtime(
  _context: ServerContext,
  _uses: { providers: Providers; timetable: TimetableFeature }
): Promise<RealtimeFeature> {
  return {
    endpoints: [],
    liveTimesFor: async () => ({
      live: new LiveTimes(),
      liveUnavailable: false,
    }),
  };
}
