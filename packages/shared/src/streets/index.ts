// The CBD's streets: walks, drives and the way in to a zone.
export * from './approach';
export { openStreets, type StreetGraph } from './graph';
export { kerbAt } from './kerb';
export { fromPlane, toPlane, type Xy } from './plane';
export * from './streetData';
export { shortStreetName } from './streetNames';
export { doorOf, type Door } from './walk';
export * from './zoneRoutes';
