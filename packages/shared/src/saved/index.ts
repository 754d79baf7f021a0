export * from './labels';
export * from './lists';
export * from './recentTrips';
export * from './matching';
