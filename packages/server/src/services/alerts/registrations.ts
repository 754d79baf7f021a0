// Which installs follow which lines. Install ids and tokens are kept only as hashes.
import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { DAY, HOUR, SECOND } from '@sydney-transit/shared';
import type { ServerContext } from '../../config/context';
import { openCounters, type Counters } from '../counters';
import { ServiceError } from '../errors';
import type { Registration, RelayStore } from './relayStore';

const RETRY_ERASING_SECONDS = 60;
const KEPT_UNUSED_FOR_DAYS = 90;

/** Registrations and followed lines together: under 300 MB in a file, or about 1 GB in Redis. */
export const MAX_RECORDS = 2_000_000;
/** What an address may add of them in an hour, for each call it may make a minute. */
const HOURLY_RECORDS_SHARE = 40;

export interface Install {
  installId: string;
  token: string | null;
}

export interface Wanted {
  lineIds: string[];
  isKnown: (lineId: string) => boolean;
  /** Whose allowance the new records are charged to. */
  caller: string;
}

export const hashOf = (text: string): string => hash('sha256', text);

function holdsToken({ token }: Install, { tokenHash }: Registration): boolean {
  return (
    token !== null &&
    timingSafeEqual(Buffer.from(hashOf(token)), Buffer.from(tokenHash))
  );
}

function unauthorised(): ServiceError {
  return new ServiceError(
    'unauthorised',
    "Authorization: expected Bearer and this install's push token"
  );
}

export class Registrations {
  private readonly added: Counters;

  constructor(
    private readonly store: RelayStore,
    private readonly context: ServerContext
  ) {
    this.added = openCounters('follows', HOUR, context.redis);
  }

  /** A line already followed is kept, even while the timetable lacks it. */
  async register(
    install: Install,
    { lineIds, isKnown, caller }: Wanted
  ): Promise<{ pushToken: string; unknownLines: string[] }> {
    const found = await this.find(install);
    const tokenUsed = found !== undefined && holdsToken(install, found);
    if (found?.tokenUsed && !tokenUsed) throw unauthorised();
    const pushToken =
      (tokenUsed && install.token) || randomBytes(32).toString('base64url');

    const wanted = new Set(lineIds);
    const kept =
      found?.follows.filter(({ lineId }) => wanted.has(lineId)) ?? [];
    for (const { lineId } of kept) wanted.delete(lineId);
    const fresh = [...wanted].filter(isKnown);
    await this.makeRoom(fresh.length + (found ? 0 : 1), caller);

    const { lastNumber: afterEntry } = await this.store.latestLog();
    const followedAt = this.context.clock.now();
    await this.store.put(hashOf(install.installId), {
      tokenHash: hashOf(pushToken),
      tokenUsed,
      lastUsedDay: this.today(),
      follows: [
        ...kept,
        ...fresh.map(lineId => ({ lineId, afterEntry, followedAt })),
      ],
    });
    return { pushToken, unknownLines: [...wanted].filter(id => !isKnown(id)) };
  }

  /** Throws unless the caller holds the registration's token. */
  async authorise(install: Install): Promise<Registration> {
    const found = await this.find(install);
    if (!found || !holdsToken(install, found)) throw unauthorised();
    // A full disk must not stop a poll, and the next one tries again.
    if (!found.tokenUsed || found.lastUsedDay !== this.today())
      await this.store
        .markUsed(hashOf(install.installId), this.today())
        .catch(() => {});
    return found;
  }

  async remove(install: Install): Promise<void> {
    const found = await this.find(install);
    if (found && !holdsToken(install, found)) throw unauthorised();
    if (found) await this.store.remove(hashOf(install.installId));
    // The phone asks again until it is told that nothing remains.
    if (this.store.hasRecordsOutOfReach)
      throw new ServiceError(
        'storage_unavailable',
        'Stored registrations cannot be erased just now',
        RETRY_ERASING_SECONDS
      );
  }

  tidy(): Promise<void> {
    return this.store.tidy(this.today() - KEPT_UNUSED_FOR_DAYS);
  }

  private today(): number {
    return Math.floor(this.context.clock.now() / DAY);
  }

  private async find({
    installId,
  }: Install): Promise<Registration | undefined> {
    const found = await this.store.get(hashOf(installId));
    const idleDays = found ? this.today() - found.lastUsedDay : Infinity;
    return idleDays <= KEPT_UNUSED_FOR_DAYS ? found : undefined;
  }

  private async makeRoom(records: number, caller: string): Promise<void> {
    if (records === 0) return;
    if ((await this.store.size()) + records > MAX_RECORDS) {
      const message = 'This server has no room for more followed lines';
      throw new ServiceError('busy', message, HOUR / SECOND);
    }
    const limit =
      this.context.settings.RATE_LIMIT_PER_MINUTE * HOURLY_RECORDS_SHARE;
    if (limit === 0) return;
    const count = await this.added.penalty(hashOf(caller), records);
    if (count.consumedPoints <= limit) return;
    throw new ServiceError(
      'rate_limited',
      `Over the limit of ${limit} newly followed lines an hour for one address`,
      Math.ceil(count.msBeforeNext / SECOND)
    );
  }
}
