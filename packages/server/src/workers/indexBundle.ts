// Indexes the bundled places, while the timetable loads.
import { move } from 'piscina';
import { indexBundle } from '../services/search/bundle';
import { toImage } from '../services/search/databaseImage';

export default function index(): unknown {
  return move(toImage(indexBundle()));
}
