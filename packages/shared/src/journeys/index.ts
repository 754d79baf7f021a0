// The rules of trip planning: when a plan may be for, and how results rank.
export * from './badge';
export * from './duration';
export * from './ordering';
export * from './window';
export * from './scheduled';
