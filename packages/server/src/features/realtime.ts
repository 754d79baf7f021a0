// Live times for the planner, and the endpoints of boards, maps and tracking.
import type { LiveTimes, Timetable } from '@sydney-transit/transit';
import { departuresEndpoint } from '../routes/departures';
import { tripProgressEndpoint } from '../routes/tripProgress';
import { vehiclesEndpoint } from '../routes/vehicles';
import type { Providers } from '../services/providers/providers';
import { LiveFeeds, type LiveReading } from '../services/transit/liveFeeds';
import { LiveTransit } from '../services/transit/liveTransit';
import type { Feature, ServerContext } from '../config/context';
import type { TimetableFeature } from '../services/transit/timetables';

/** Live times fit only the timetable that they were asked for with. */
export interface RealtimeFeature extends Feature {
  /** Fetches the feeds of the networks named, and keeps them warm. */
  liveTimesFor(
    timetable: Timetable,
    networks: Iterable<string>
  ): Promise<LiveReading>;
  /** Whatever is live already. Fetches nothing. */
  liveTimesAtHand(timetable: Timetable): LiveTimes;
}

export function openRealtime(
  { clock }: ServerContext,
  uses: { providers: Providers; timetable: TimetableFeature }
): Promise<RealtimeFeature> {
  const { tfnsw } = uses.providers;
  const currentTimetable = (): Timetable => uses.timetable.required();
  const feeds = new LiveFeeds(tfnsw, currentTimetable, clock);
  const transit = new LiveTransit(feeds, currentTimetable, clock);
  uses.timetable.onSwap(() => feeds.releaseTimetable());
  return Promise.resolve({
    endpoints: [
      departuresEndpoint(transit),
      vehiclesEndpoint(transit, tfnsw !== null),
      tripProgressEndpoint(transit),
    ],
    liveTimesFor: (timetable, networks) => feeds.liveTimes(timetable, networks),
    liveTimesAtHand: timetable => feeds.liveTimesAtHand(timetable),
    close: () => feeds.releaseTimetable(),
  });
}
