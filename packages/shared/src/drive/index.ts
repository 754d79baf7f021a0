// The rules for fuel, parking and rest areas.
export * from './fuel';
export * from './parking';
export * from './restAreas';
