// The rules of trip planning: when a plan may be for, how results rank, and following one.
export * from './badge';
export * from './changes';
export * from './duration';
export * from './following';
export * from './leaving';
export * from './legTimes';
export * from './ordering';
export * from './paging';
export * from './scheduled';
export * from './window';
