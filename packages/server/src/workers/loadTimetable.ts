// Loads the timetable off the main thread, and takes its garbage away with it.
export { loadNetworks as default } from '../services/transit/load';
