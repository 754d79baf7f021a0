#!/usr/bin/env node
// The `sydney-transit` program.
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import dotenv from 'dotenv';
import { version } from '../package.json';
import { addDataCommands } from './commands/dataCommands';
import { notEmpty } from './commands/options';
import { addPlanRunCommand } from './commands/planRunCommand';
import { addServerCommands } from './commands/serverCommands';
import { textChunks } from './services/files/textChunks';
import { SettingError } from './config/settings';
import { serve, serveStandIn } from './server';
import { InputError } from './services/errors';

const ENV_FILE = '.env';

const program = new Command('sydney-transit')
  .description('The backend of Sydney Transit Parking')
  .version(version)
  .option(
    '--data <dir>',
    'the data folder (default: DATA_DIR, else ./data)',
    notEmpty
  )
  .configureHelp({ showGlobalOptions: true });

addServerCommands(program, { serve, serveStandIn });
addDataCommands(program);
addPlanRunCommand(program);

/** The system's own message already names the path and the cause. */
const isForOperator = (error: unknown): error is Error =>
  error instanceof InputError ||
  error instanceof SettingError ||
  (error instanceof Error && 'syscall' in error);

try {
  if (existsSync(ENV_FILE)) {
    const settings = await text(textChunks(ENV_FILE, { maxMegabytes: 1 }));
    dotenv.populate(process.env, dotenv.parse(settings));
  }
  await program.parseAsync();
} catch (error) {
  if (!isForOperator(error)) throw error;
  // A cause can quote a file, line breaks and terminal codes included.
  program.error(`error: ${error.message.replace(/\p{Cc}+/gu, ' ')}`);
}
