// Builds what a command works with from its options and the environment.
import path from 'node:path';
import type { Command } from 'commander';
import { pino } from 'pino';
import { clockStartingAt, systemClock } from '../config/clock';
import { readSettings } from '../config/settings';
import type { ServerContext } from '../config/context';

export function contextOf(command: Command): ServerContext {
  const { data, now } = command.optsWithGlobals<{
    data?: string;
    now?: number;
  }>();
  const settings = readSettings(process.env);
  return {
    dataDir: path.resolve(data ?? settings.DATA_DIR),
    clock: now === undefined ? systemClock : clockStartingAt(now),
    log: pino({ base: null }, process.stderr),
    settings,
  };
}
