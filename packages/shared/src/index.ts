// The data model and every rule that the phone and the server both apply.
export * from './model/api';
export * from './model/drive';
export * from './model/personal';
export * from './model/places';
export * from './model/transit';
export * from './csv';
export * from './geo';
export * from './guards';
export * from './nearestFirst';
export * from './time/format';
export * from './time/sydney';
export * from './alerts';
export * from './drive';
export * from './journeys';
export * from './live';
export * from './saved';
export * from './zones';
export * from './streets';
<<<<<<< Updated upstream
export * from './words';
=======
export * from './run';
>>>>>>> Stashed changes
