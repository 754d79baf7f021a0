// `plan-run`, which plans a file of dockets and prints the run sheet.
import {
  VEHICLES,
  toIso,
  writeSheet,
  type Vehicle,
} from '@sydney-transit/shared';
import { Option, type Command } from 'commander';
import { planRunFile, type PlannedRun } from '../jobs/planRunFile';
import { timeParameter } from '../middleware/parameters';
import { contextOf } from './context';
import { parsedBy } from './options';

interface Options {
  start?: number;
  vehicle?: Vehicle;
  json?: boolean;
}

function asJson({ request, plan }: PlannedRun): object {
  return {
    startsAt: toIso(plan.startsAt),
    finishesAt: toIso(plan.finishesAt),
    stops: plan.stops.map(stop => ({
      zoneId: stop.zoneId,
      driveMin: stop.driveMin,
      wait: stop.wait,
      arriveAt: toIso(stop.arriveAt),
      leaveAt: toIso(stop.leaveAt),
      leaveBy: toIso(stop.leaveBy),
      deliveries: stop.deliveries.map(delivery => ({
        docket: delivery.docket,
        walkMetres: delivery.walkMetres,
        reachedAt: toIso(delivery.reachedAt),
        late: delivery.lateMin > 0,
      })),
    })),
    unplanned: plan.unplanned,
    dockets: request.dockets.map(({ text, door, doubt }) => ({
      text,
      door,
      doubt,
    })),
  };
}

export function addPlanRunCommand(program: Command): void {
  program
    .command('plan-run <file>')
    .description(
      'plan the dockets in a text or CSV file, and print the run sheet'
    )
    .option(
      '--start <time>',
      "when the run starts, as ISO 8601 with an offset (default: a run sheet's own start, else now)",
      parsedBy(timeParameter)
    )
    .addOption(
      new Option(
        '--vehicle <kind>',
        "what is driven (default: a run sheet's own, else goodsVehicle)"
      ).choices(VEHICLES)
    )
    .option('--json', 'print JSON in place of the sheet')
    .action(async (file: string, options: Options, command: Command) => {
      const { dataDir, clock } = contextOf(command);
      const run = await planRunFile(file, {
        ...options,
        dataDir,
        now: clock.now(),
      });
      // Kept off standard output, which is the message or a script's input.
      for (const warning of run.warnings) console.error(warning);
      console.log(
        options.json
          ? JSON.stringify(asJson(run), null, 2)
          : writeSheet(run.request, run.plan)
      );
    });
}
