import { describe, expect, it } from 'vitest';
import {
  fitLabel,
  labelProblem,
  repeatTime,
  withFavouriteBus,
  withFavouriteStop,
  withRecentDestination,
  withRecentTrip,
  withSavedPlace,
} from '../src';

const many = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
const place = (id, kind = 'other') => ({ id, kind, label: id });
const point = index => ({
  name: 'George Street',
  lat: -33 - index / 100,
  lon: 151,
});

describe('saved places', () => {
  it('keeps one Home, in its position in the list', () => {
    const places = [place('old', 'home'), place('office', 'work')];
    expect(
      withSavedPlace(places, place('new', 'home')).items.map(({ id }) => id)
    ).toEqual(['new', 'office']);
  });

  it('refuses a 31st other place, but not Home or a rename', () => {
    const places = many(30, index => place(`p${index}`));
    expect(withSavedPlace(places, place('more')).refusal).toMatch(/30 places/);
    expect(withSavedPlace(places, place('home', 'home')).items).toHaveLength(
      31
    );
    expect(
      withSavedPlace(places, { ...places[3], label: 'Gym' }).items[3].label
    ).toBe('Gym');
  });
});

describe('favourites', () => {
  it.each([
    [withFavouriteStop, 30],
    [withFavouriteBus, 10],
  ])('%o fills up at %d', (add, cap) => {
    expect(add(many(cap - 1, Object), {}).items).toHaveLength(cap);
    expect(add(many(cap, Object), {}).refusal).toContain(`${cap} favourite`);
  });
});

describe('recent things', () => {
  const trip = (to, from = 0) => ({
    fromPlace: point(from),
    toPlace: point(to),
    fromCurrentLocation: true,
    timeMode: 'depart',
    modes: ['bus'],
    automatic: true,
  });

  it('keeps the 20 latest trips', () => {
    const trips = many(25, trip).reduce(withRecentTrip, []);
    expect(trips).toEqual(many(20, index => trip(24 - index)));
  });

  it('counts trips from "here" to one place as one, wherever here was', () => {
    expect(withRecentTrip([trip(1), trip(2)], trip(2, 9))).toEqual([
      trip(2, 9),
      trip(1),
    ]);
  });

  it('keeps a saved trip through later searches, its own among them', () => {
    const saved = { ...trip(99), automatic: false };
    const searches = [trip(99), ...many(25, trip)];
    const trips = searches.reduce(withRecentTrip, [saved]);
    expect(trips).toHaveLength(20);
    expect(trips.at(-1)).toEqual(saved);
  });

  it.each([{ modes: ['ferry'] }, { timeMode: 'arrive' }])(
    'keeps the same ends apart when searched with %j',
    change => {
      expect(withRecentTrip([trip(1)], { ...trip(1), ...change })).toHaveLength(
        2
      );
    }
  );

  it.each([
    ['2027-01-13T08:00+11:00', '2027-01-13T09:00+11:00'],
    ['2027-01-13T09:00+11:00', '2027-01-14T09:00+11:00'],
  ])('at %s, repeats Arrive By 09:00 for %s', (now, time) => {
    const arriving = { timeMode: 'arrive', arriveMinute: 540 };
    expect(repeatTime(arriving, Date.parse(now))).toBe(Date.parse(time));
  });

  it('keeps two destinations of one name apart', () => {
    expect(
      [point(1), point(2), point(1)].reduce(withRecentDestination, [])
    ).toEqual([point(1), point(2)]);
  });
});

describe('labels', () => {
  it('allows 40 characters, counting an emoji as one', () => {
    expect(labelProblem('🚚'.repeat(40))).toBeNull();
    expect(labelProblem('x'.repeat(41))).toBe('Use 40 characters or fewer.');
    expect(labelProblem('  ')).toBe('Enter a name.');
  });

  it('shortens a long name to a valid label', () => {
    expect(fitLabel('x'.repeat(60))).toBe(`${'x'.repeat(39)}…`);
  });
});
