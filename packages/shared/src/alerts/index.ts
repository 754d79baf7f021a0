export * from './announcement';
export * from './following';
export * from './listing';
export * from './quietHours';
export * from './relay';
