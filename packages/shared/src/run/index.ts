// Delivery runs: reading dockets, planning the stops, and the run sheet.
export { DocketError } from './dockets/readDockets';
export { readClock, type DocketTimes } from './dockets/times';
export * from './doors';
export * from './model';
export type { Sliced } from './optimiser/search';
export * from './planRun';
export * from './progress';
export * from './readRun';
export * from './remainder';
export { isRunSheet } from './readSheet';
export { originOf } from './survey';
export * from './rememberRoutes';
export * from './wording';
export * from './writeSheet';
