// Finds the timetable's lines by number, place, operator or mode.
import {
  groupBy,
  oncePer,
  SYDNEY_CENTRE,
  TRANSIT_MODES,
  type Line,
} from '@sydney-transit/shared';
import type { Route, Timetable } from '@sydney-transit/transit';
import { Gazetteer } from './gazetteer';
import { writeInMemory } from './gazetteerWriter';
import { Search, type Hit } from './search';
import { termsOf } from './terms';

const MOST_LINES = 100;

export const inSignOrder = new Intl.Collator('en', { numeric: true }).compare;

function lineOf([
  { lineId, name, mode, colour, longName, agencyName },
]: Route[]): Line {
  const about = [longName, agencyName].filter(text => text && text !== name);
  return { lineId, name, mode, colour, description: about.join(' · ') };
}

function wordsFor(routes: Route[]): string {
  const [{ name, agencyName, mode }] = routes;
  const longNames = new Set(routes.map(route => route.longName));
  return [
    name,
    ...longNames,
    agencyName,
    mode.replace(/[A-Z]/, ' $&'),
    'line route',
  ].join(' ');
}

class LineFinder {
  /** By mode, then as signed. The gazetteer numbers them from 1. */
  private readonly lines: Line[];
  private readonly gazetteer: Gazetteer;

  constructor(timetable: Timetable) {
    const routesByLine = groupBy(timetable.routes, route => route.lineId);
    const groups = [...routesByLine.values()].sort(
      ([a], [b]) =>
        TRANSIT_MODES.indexOf(a.mode) - TRANSIT_MODES.indexOf(b.mode) ||
        inSignOrder(a.name, b.name)
    );
    this.lines = groups.map(lineOf);
    const blank = {
      suburb: '',
      postcode: '',
      about: '',
      prominence: 0,
      ...SYDNEY_CENTRE,
    };
    const db = writeInMemory(writer => {
      for (const routes of groups)
        writer.addDistinct({ ...blank, kind: 'line', name: wordsFor(routes) });
    });
    this.gazetteer = new Gazetteer(db, 'timetable');
  }

  /** With no text, every line but the thousands of buses and coaches. */
  search(text: string): Line[] {
    if (text === '')
      return this.lines
        .filter(({ mode }) => mode !== 'bus' && mode !== 'coach')
        .slice(0, MOST_LINES);
    const terms = termsOf(text);
    const lineAt = ({ entry }: Hit): Line => this.lines[entry.id - 1];
    function rank(hit: Hit): number {
      const name = lineAt(hit).name.toLowerCase();
      if (terms.some(term => term.text === name)) return 0;
      if (terms.some(term => name.startsWith(term.text))) return 1;
      return hit.isExact ? 2 : 3;
    }
    return new Search([this.gazetteer], {})
      .hits(terms, { limit: MOST_LINES })
      .sort((a, b) => rank(a) - rank(b) || a.entry.id - b.entry.id)
      .slice(0, MOST_LINES)
      .map(lineAt);
  }
}

const finderOf = oncePer((timetable: Timetable) => new LineFinder(timetable));

export const findLines = (timetable: Timetable, text: string): Line[] =>
  finderOf(timetable).search(text);
