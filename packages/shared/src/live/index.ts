// The rules of live transit: delays, staleness, refreshing and favourites.
export * from './delay';
export * from './departures';
export * from './freshness';
export * from './vehicleMap';
