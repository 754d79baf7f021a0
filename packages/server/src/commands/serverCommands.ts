// `serve`, `stand-in`, and `start`, which chooses between them.
import type { Command } from 'commander';
import { portParameter } from '../config/settings';
import type { ServerContext } from '../config/context';
import { hasTimetable } from '../services/transit/timetables';
import { timeParameter } from '../middleware/parameters';
import { contextOf } from './context';
import { notEmpty, parsedBy } from './options';

export interface ServerOptions {
  host: string;
  port: number;
  sync?: boolean;
}

export interface StartedServer {
  url: string;
  /** What is lacking or wrong, and how to mend it. */
  notes: string[];
  close(): Promise<void>;
}

type Starter = (
  context: ServerContext,
  options: ServerOptions
) => Promise<StartedServer>;

function hasRealData({ settings, dataDir }: ServerContext): boolean {
  const hasKey = Boolean(settings.TFNSW_API_KEY ?? settings.FUELCHECK_API_KEY);
  return hasKey || hasTimetable(dataDir);
}

function addServer(program: Command, name: string, start: Starter): Command {
  return program
    .command(name)
    .option(
      '--port <number>',
      'the port (default: PORT, else 3000)',
      parsedBy(portParameter)
    )
    .option(
      '--host <address>',
      'the address to listen on',
      notEmpty,
      '127.0.0.1'
    )
    .option(
      '--now <time>',
      'start the clock at this ISO time',
      parsedBy(timeParameter)
    )
    .action(async (_options: object, command: Command) => {
      const context = contextOf(command);
      const server = await start(context, {
        port: context.settings.PORT,
        ...command.opts<Omit<ServerOptions, 'port'>>(),
      });
      for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(
          signal,
          () => void server.close().finally(() => process.exit())
        );
      }
      for (const line of server.notes) console.log(line);
      console.log(`Open ${server.url}/app/`);
    });
}

export function addServerCommands(
  program: Command,
  { serve, serveStandIn }: Record<'serve' | 'serveStandIn', Starter>
): void {
  const noSync = [
    '--no-sync',
    "don't download the providers' data daily",
  ] as const;
  addServer(program, 'serve', serve)
    .description('serve the API and the preview on real data')
    .option(...noSync);
  addServer(program, 'stand-in', serveStandIn).description(
    'serve the same API on sample data, with switches for faults'
  );
  addServer(program, 'start', (context, options) =>
    (hasRealData(context) ? serve : serveStandIn)(context, options)
  )
    .description('serve, or stand-in while there is no key and no timetable')
    .option(...noSync);
}
