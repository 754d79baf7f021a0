// One pass over the sources: each is downloaded if it has changed, and imported.
// A source that fails keeps its earlier data and does not stop the rest.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sydney-transit/shared';
import { InputError, messageOf } from '../services/errors';
import { StoredJson } from '../services/files/storedJson';
import { HeldBack } from '../services/providers/holdBack';
import {
  ProviderError,
  type FailureKind,
} from '../services/providers/providerError';
import { SYNC_STATE, type SyncState } from '../services/providers/syncState';
import {
  TfnswClient,
  type TfnswContext,
} from '../services/providers/tfnswClient';
import type { JobContext } from './job';
import type { SyncSource } from './syncSources';

/** The gateway answers 503 now and then, even well under its limits. */
const RETRY_PAUSES_MS = [3 * SECOND, 10 * SECOND];
const WORTH_RETRYING: FailureKind[] = ['failed', 'rateLimited'];
/** After so many in a row it is an outage, which retries would only drag out. */
const MOST_RETRIED_IN_VAIN = 2;

/** So many of these in a row mean a bad key or no connection, not a bad source. */
const HOPELESS: FailureKind[] = ['refused', 'unreachable', 'quotaSpent'];
const MOST_HOPELESS_IN_A_ROW = 5;

export interface SyncPlan {
  sources: readonly SyncSource[];
  /** Holds one download at a time. */
  downloadDir: string;
  retryPausesMs?: number[];
}

const OUTCOMES = [
  'imported',
  'unchanged',
  'held back',
  'not published',
  'failed',
] as const;
type Outcome = (typeof OUTCOMES)[number];

const isOfKind = (error: unknown, kinds: FailureKind[]): boolean =>
  error instanceof ProviderError && kinds.includes(error.kind);

class SyncRun {
  private readonly stored: StoredJson<SyncState>;
  private readonly state: SyncState;
  private readonly outcomes = new Map<string, Outcome>();
  private readonly heldBack: Record<string, string> = {};
  private hopelessInARow = 0;
  private retriedInVain = 0;

  constructor(
    private readonly client: TfnswClient,
    private readonly job: JobContext,
    private readonly plan: SyncPlan
  ) {
    this.stored = new StoredJson(job.dataDir, SYNC_STATE);
    this.state = this.stored.readIfSound() ?? { editions: {}, lastRun: null };
  }

  async run(): Promise<void> {
    const { sources } = this.plan;
    for (const [index, source] of sources.entries()) {
      const label = `[${index + 1}/${sources.length}] ${source.name}`;
      const gaveUp = this.hopelessInARow >= MOST_HOPELESS_IN_A_ROW;
      const outcome = gaveUp ? 'failed' : await this.attempt(source, label);
      this.outcomes.set(source.name, outcome);
    }
    const failed = this.namesThatWere('failed');
    this.state.lastRun = {
      endedAt: this.job.clock.now(),
      failed,
      heldBack: this.heldBack,
    };
    await this.stored.write(this.state);
    this.conclude(failed);
  }

  private namesThatWere(outcome: Outcome): string[] {
    return [...this.outcomes.keys()].filter(
      name => this.outcomes.get(name) === outcome
    );
  }

  private conclude(failed: string[]): void {
    if (this.hopelessInARow >= MOST_HOPELESS_IN_A_ROW) {
      throw new InputError(
        'Sync stopped, since every call fails; check TFNSW_API_KEY, its quota and the connection'
      );
    }
    if (this.namesThatWere('not published').length === this.outcomes.size) {
      throw new InputError('Sync found nothing; check TFNSW_BASE_URL');
    }
    const counts = OUTCOMES.map(
      outcome => `${this.namesThatWere(outcome).length} ${outcome}`
    );
    this.job.report(`Sync: ${counts.join(', ')}.`);
    if (failed.length > 0) {
      throw new InputError(
        `Not updated, and left as they were: ${failed.join(', ')}`
      );
    }
  }

  private async attempt(source: SyncSource, label: string): Promise<Outcome> {
    const file = path.join(
      this.plan.downloadDir,
      `${source.name.replaceAll('/', '-')}.zip`
    );
    try {
      const outcome = await this.update(source, file, label);
      this.hopelessInARow = this.retriedInVain = 0;
      this.job.report(`${label}: ${outcome}`);
      return outcome;
    } catch (error) {
      this.hopelessInARow = isOfKind(error, HOPELESS)
        ? this.hopelessInARow + 1
        : 0;
      if (isOfKind(error, WORTH_RETRYING)) this.retriedInVain += 1;
      // Bus contracts end, and their bundles go with them.
      let outcome: Outcome = isOfKind(error, ['missing'])
        ? 'not published'
        : 'failed';
      const cause = messageOf(error).replaceAll(file, path.basename(file));
      if (error instanceof HeldBack) {
        outcome = 'held back';
        this.heldBack[source.name] = cause;
      }
      this.job.report(`${label}: ${outcome}: ${cause}`);
      return outcome;
    } finally {
      await rm(file, { force: true });
    }
  }

  private async update(
    source: SyncSource,
    file: string,
    label: string
  ): Promise<Outcome> {
    const { editions } = this.state;
    if (await this.isUnchanged(source)) return 'unchanged';
    const edition = await this.download(source, file, label);
    await source.import(file, this.job);
    if (!(source.name in editions)) {
      for (const { name, fillsGaps } of this.plan.sources) {
        if (fillsGaps) delete editions[name];
      }
    }
    editions[source.name] = edition;
    await this.stored.write(this.state);
    return 'imported';
  }

  /** The gateway never answers 304, so the question is put with HEAD. */
  private async isUnchanged(source: SyncSource): Promise<boolean> {
    const held = this.state.editions[source.name];
    if (!held || source.isLost?.(this.job.dataDir)) return false;
    // If HEAD fails, the download will succeed or say why not.
    const reply = await this.client.head(source.path).catch(() => null);
    return reply?.lastModified === held;
  }

  private async download(
    source: SyncSource,
    file: string,
    label: string
  ): Promise<string | null> {
    const { retryPausesMs = RETRY_PAUSES_MS } = this.plan;
    const isOutage = this.retriedInVain >= MOST_RETRIED_IN_VAIN;
    const pauses = isOutage ? [] : [...retryPausesMs];
    for (;;) {
      const progress = this.job.startProgress(label);
      try {
        const reply = await this.client.download(
          source.path,
          file,
          (done, total) => {
            if (total > 0) progress.update(done, total);
          }
        );
        return reply.lastModified;
      } catch (error) {
        if (pauses.length === 0 || !isOfKind(error, WORTH_RETRYING))
          throw error;
      } finally {
        progress.finish();
      }
      await sleep(pauses.shift());
    }
  }
}

/** Throws an InputError at the end if any source failed. */
export async function runSync(
  context: TfnswContext,
  job: JobContext,
  plan: SyncPlan
): Promise<void> {
  const client = new TfnswClient(context);
  try {
    await new SyncRun(client, job, plan).run();
  } finally {
    client.close();
  }
}
