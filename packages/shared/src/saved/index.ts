export * from './labels';
export * from './lists';
