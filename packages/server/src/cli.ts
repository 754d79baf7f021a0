#!/usr/bin/env node
// The `sydney-transit` program.
import { Command } from 'commander';
import dotenv from 'dotenv';
import { version } from '../package.json';
import { addDataCommands } from './commands/dataCommands';
import { notEmpty } from './commands/options';
import { addServerCommands } from './commands/serverCommands';
import { InputError } from './errors';

dotenv.config({ quiet: true });

const program = new Command('sydney-transit')
  .description('The backend of Sydney Transit Parking')
  .version(version)
  .option(
    '--data <dir>',
    'the data folder (default: DATA_DIR, else ./data)',
    notEmpty
  )
  .configureHelp({ showGlobalOptions: true });

addServerCommands(program);
addDataCommands(program);

/** The system's own message already names the path and the cause. */
const isFileError = (error: unknown): error is Error =>
  error instanceof Error && 'syscall' in error;

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError || isFileError(error))) throw error;
  // A cause can quote a file, line breaks and terminal codes included.
  program.error(`error: ${error.message.replace(/\p{Cc}+/gu, ' ')}`);
}
