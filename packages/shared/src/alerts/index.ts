export * from './following';
export * from './listing';
export * from './quietHours';
