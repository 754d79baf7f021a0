// Indexes a timetable's stops for search, while the planner warms up.
import { Timetable, type TimetableData } from '@sydney-transit/transit';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { indexStops } from '../services/search/stopIndex';

export default function index(data: TimetableData): unknown {
  const stops = indexStops(new Timetable(data));
  return move({
    [transferableSymbol]: [stops.gazetteer],
    [valueSymbol]: stops,
  });
}
