// Keeps the relay's records in Redis, for replicas: a hash for each registration,
// a sorted set of their last days of use, and a stream of the log's versions.
import { HOUR } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import { elapsedSince, type Clock } from '../../config/clock';
import {
  emptyLog,
  type Follow,
  type LogState,
  type Registration,
  type RelayStore,
} from './relayStore';

const BY_DAY = 'relay:lastUsed';
const SIZE = 'relay:size';
const LOG = 'relay:log';
/** Carries an install's hash, or nothing when the log has changed. */
const CHANNEL = 'sydney-transit:relay';
const DROPPED_AT_ONCE = 500;

/** Replaces a registration with the fields given, or with none removes it. */
const REPLACE = `
  redis.call('DECRBY', KEYS[3], redis.call('HGET', KEYS[1], 'size') or 0)
  redis.call('DEL', KEYS[1])
  redis.call('ZREM', KEYS[2], ARGV[1])
  if #ARGV > 1 then
    redis.call('HSET', KEYS[1], unpack(ARGV, 2))
    redis.call('ZADD', KEYS[2], redis.call('HGET', KEYS[1], 'lastUsedDay'), ARGV[1])
    redis.call('INCRBY', KEYS[3], redis.call('HGET', KEYS[1], 'size'))
  end
  redis.call('PUBLISH', '${CHANNEL}', ARGV[1])`;

const MARK_USED = `
  if redis.call('EXISTS', KEYS[1]) == 0 then return end
  redis.call('HSET', KEYS[1], 'tokenUsed', 'true', 'lastUsedDay', ARGV[2])
  redis.call('ZADD', KEYS[2], ARGV[2], ARGV[1])`;

const keyOf = (installHash: string): string => `relay:install:${installHash}`;

export class RedisRelayStore implements RelayStore {
  onChange: RelayStore['onChange'];
  private readonly subscriber: Redis;
  private log = emptyLog();
  /** The log's id in the stream; 0 until the stream has been read or written. */
  private version = 0;
  private isRewriteOwed = false;
  private rewrittenAt = -Infinity;

  constructor(
    private readonly redis: Redis,
    private readonly clock: Clock
  ) {
    const subscriber = redis.duplicate({ autoResubscribe: false });
    this.subscriber = subscriber
      .on('error', () => {})
      .on('ready', () => void subscriber.subscribe(CHANNEL).catch(() => {}))
      .on('message', (_channel, installHash) => {
        if (installHash) this.onChange?.(installHash);
        else this.latestLog().catch(() => {});
      });
  }

  async get(installHash: string): Promise<Registration | undefined> {
    const fields = await this.redis.hgetall(keyOf(installHash));
    if (!fields.tokenHash) return undefined;
    return {
      tokenHash: fields.tokenHash,
      tokenUsed: fields.tokenUsed === 'true',
      lastUsedDay: Number(fields.lastUsedDay),
      follows: JSON.parse(fields.follows) as Follow[],
    };
  }

  async put(installHash: string, registration: Registration): Promise<void> {
    const { follows, ...rest } = registration;
    const size = 1 + follows.length;
    const fields = { ...rest, follows: JSON.stringify(follows), size };
    const pairs = Object.entries(fields).flat().map(String);
    await this.run(REPLACE, installHash, ...pairs);
  }

  async markUsed(installHash: string, day: number): Promise<void> {
    await this.run(MARK_USED, installHash, String(day));
  }

  async remove(installHash: string): Promise<void> {
    await this.run(REPLACE, installHash);
    this.isRewriteOwed = true;
  }

  async size(): Promise<number> {
    return Number(await this.redis.get(SIZE));
  }

  async tidy(oldestKeptDay: number): Promise<void> {
    const { redis } = this;
    // Makes up for any message missed while the connection was down.
    await this.latestLog();
    const before = `(${oldestKeptDay}`;
    const unused = await redis.zrangebyscore(
      BY_DAY,
      '-inf',
      before,
      'LIMIT',
      0,
      DROPPED_AT_ONCE
    );
    await Promise.all(unused.map(installHash => this.remove(installHash)));

    const isDue = elapsedSince(this.rewrittenAt, this.clock) >= HOUR;
    if (!this.isRewriteOwed || !isDue) return;
    this.isRewriteOwed = false;
    this.rewrittenAt = this.clock.now();
    // The append-only file holds what was deleted until it is rewritten.
    const persistence = await redis.info('persistence');
    if (persistence.includes('aof_enabled:1')) await redis.bgrewriteaof();
  }

  logAtHand(): LogState {
    return this.log;
  }

  async latestLog(): Promise<LogState> {
    const newer = `(0-${this.version}`;
    const [entry] = await this.redis.xrevrange(LOG, '+', newer, 'COUNT', 1);
    if (entry) {
      const [id, [, json]] = entry;
      this.adopt(Number(id.split('-')[1]), JSON.parse(json) as LogState);
    } else if (this.version === 0) await this.append(this.log);
    return this.log;
  }

  async replaceLog(from: LogState, to: LogState): Promise<boolean> {
    return from === this.log && this.append(to);
  }

  close(): Promise<void> {
    return Promise.resolve(this.subscriber.disconnect());
  }

  /** A stream refuses an id that it has had, so only one writer can be next. */
  private async append(log: LogState): Promise<boolean> {
    const { redis } = this;
    const version = this.version + 1;
    try {
      await redis.xadd(
        LOG,
        'MAXLEN',
        1,
        `0-${version}`,
        'log',
        JSON.stringify(log)
      );
    } catch (error) {
      if (!String(error).includes('equal or smaller')) throw error;
      await this.latestLog();
      return false;
    }
    this.adopt(version, log);
    await redis.publish(CHANNEL, '');
    return true;
  }

  private adopt(version: number, log: LogState): void {
    if (version <= this.version) return;
    this.version = version;
    this.log = log;
    this.onChange?.(null);
  }

  private run(
    script: string,
    installHash: string,
    ...given: string[]
  ): Promise<unknown> {
    const keys = [keyOf(installHash), BY_DAY, SIZE];
    return this.redis.eval(script, keys.length, ...keys, installHash, ...given);
  }
}
