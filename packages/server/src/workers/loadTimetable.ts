// Loads the timetable off the main thread, and takes its garbage away with it.
import { parentPort, workerData } from 'node:worker_threads';
import { loadNetworks } from '../services/transit/load';
import type { NetworkFile } from '../services/transit/networkFiles';

parentPort?.postMessage(await loadNetworks(workerData as NetworkFile[]));
