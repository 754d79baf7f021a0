// Keeps a replica's imported files in step with the others', through Redis.
// The latest change to a file wins, but corrections made apart are joined.
import { hash } from 'node:crypto';
import { copyFileSync, existsSync, statSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import { z } from 'zod';
import type { ServerContext } from '../config/context';
import { messageOf } from '../services/errors';
import { makeDataFolder } from '../services/files/dataFolder';
import { replaceFile } from '../services/files/replaceFile';
import { StoredJson, type JsonFormat } from '../services/files/storedJson';
import { isSyncUnderWay, withSyncLock } from '../services/files/syncLock';
import { withRedisLock } from '../services/redis';
import type { Service } from '../services/service';
import { CORRECTIONS_FORMAT } from '../services/zones/formats';
import {
  isWrittenBySync,
  joined,
  readIfSound,
  sharedNames,
} from './sharedFiles';

const VERSIONS = 'files';
const bytesKey = (name: string): string => `file:${name}`;
const DELETED = '';
/** Emptying a folder takes time, and at first looks like deleting a file. */
const EMPTYING_MS = 2 * SECOND;

const versionSchema = z.object({ digest: z.string(), changedAt: z.number() });
type Version = z.infer<typeof versionSchema>;

/** The version that this folder and Redis last both had, and its file's stamp. */
const agreedSchema = versionSchema.extend({ stamp: z.string() });
type Agreed = z.infer<typeof agreedSchema>;

const AGREED_FORMAT: JsonFormat<Partial<Record<string, Agreed>>> = {
  fileName: 'replica.json',
  version: 1,
  schema: z.record(z.string(), agreedSchema),
};

const NEVER_HAD: Agreed = { digest: DELETED, changedAt: 0, stamp: DELETED };

export class FileMirror implements Service {
  private readonly stored: StoredJson<Partial<Record<string, Agreed>>>;
  private readonly agreed: Partial<Record<string, Agreed>>;
  private readonly timer: NodeJS.Timeout;
  private passing: Promise<void> | null = null;
  private problem: string | null = null;
  private isChecked = false;

  constructor(
    private readonly redis: Redis,
    private readonly context: ServerContext
  ) {
    this.stored = new StoredJson(context.dataDir, AGREED_FORMAT);
    this.agreed = { ...this.stored.readIfSound() };
    this.timer = setInterval(() => void this.pass(), SECOND).unref();
  }

  /** Resolves once the files as they are now have been tried. Never rejects. */
  async catchUp(): Promise<void> {
    await this.passing;
    await this.pass();
  }

  problems(): string[] {
    return this.problem && this.redis.status === 'ready' ? [this.problem] : [];
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.passing;
  }

  private pass(): Promise<void> {
    return (this.passing ??= this.exchange()
      .then(
        () => void (this.problem = null),
        (error: unknown) => {
          this.problem = `Files cannot be shared with the other replicas: ${messageOf(error)}`;
        }
      )
      .finally(() => (this.passing = null)));
  }

  private async exchange(): Promise<void> {
    if (!this.isChecked) await this.forgetDamaged();
    if ((await this.differences()).size === 0) return;
    const missing = Object.keys(this.agreed).filter(name => this.isGone(name));
    if (missing.length > 0) await sleep(EMPTYING_MS);
    this.forgetIfEmptied();
    await makeDataFolder(this.context.dataDir);
    const lock = { name: VERSIONS, waitMs: MINUTE };
    await withRedisLock(this.redis, lock, async () => {
      const differences = await this.differences();
      const settleAll = async (): Promise<void> => {
        for (const [name, theirs] of differences) {
          // One that has gone only since the wait is left for the next pass.
          if (missing.includes(name) || !this.isGone(name))
            await this.settle(name, theirs);
        }
      };
      // Under the sync's lock, the server swaps once for all the timetables.
      await (
        [...differences.keys()].some(isWrittenBySync)
          ? withSyncLock(this.context.dataDir, settleAll)
          : settleAll()
      ).finally(() => {
        this.forgetIfEmptied();
        return this.stored.save(this.agreed);
      });
    });
  }

  /** Files that went along with replica.json were lost, and come back as to a new replica. */
  private forgetIfEmptied(): void {
    if (existsSync(this.pathOf(AGREED_FORMAT.fileName))) return;
    for (const [name, agreed] of Object.entries(this.agreed))
      if (this.stampOf(name) !== agreed?.stamp) delete this.agreed[name];
  }

  /** Once a run, since damage need not change a file's stamp. */
  private async forgetDamaged(): Promise<void> {
    for (const name of Object.keys(this.agreed)) {
      if (this.stampOf(name) === DELETED) continue;
      if (!(await readIfSound(this.context.dataDir, name)))
        delete this.agreed[name];
    }
    this.isChecked = true;
  }

  /** The files that have changed here or elsewhere, with Redis's version. */
  private async differences(): Promise<Map<string, Version | null>> {
    const { dataDir } = this.context;
    const versions = await this.redis.hgetall(VERSIONS);
    const differences = new Map<string, Version | null>();
    for (const name of sharedNames(dataDir, Object.keys(versions))) {
      const theirs = versions[name]
        ? versionSchema.parse(JSON.parse(versions[name]))
        : null;
      const { digest, stamp } = this.agreed[name] ?? NEVER_HAD;
      const isAgreed =
        this.stampOf(name) === stamp && (theirs?.digest ?? DELETED) === digest;
      if (isAgreed || (isWrittenBySync(name) && isSyncUnderWay(dataDir)))
        continue;
      differences.set(name, theirs);
    }
    return differences;
  }

  private async settle(name: string, theirs: Version | null): Promise<void> {
    const agreed = this.agreed[name] ?? NEVER_HAD;
    const isJoined =
      name === CORRECTIONS_FORMAT.fileName &&
      theirs !== null &&
      ![agreed.digest, DELETED].includes(theirs.digest) &&
      (await this.joinCorrections(theirs, agreed));

    const stamp = this.stampOf(name);
    const bytes =
      stamp === DELETED
        ? DELETED
        : await readIfSound(this.context.dataDir, name);
    if (bytes === null) return this.replaceDamaged(name, theirs);
    const digest = bytes && hash('sha256', bytes);
    if (digest === theirs?.digest)
      return void (this.agreed[name] = { ...theirs, stamp });

    const follows = isJoined ? theirs : agreed;
    const changedAt =
      digest === follows.digest
        ? follows.changedAt
        : Math.max(this.modifiedAt(name), follows.changedAt + 1);
    if (theirs && theirs.changedAt >= changedAt) return this.pull(name, theirs);
    await this.push(name, bytes, { digest, changedAt });
    this.agreed[name] = { digest, changedAt, stamp };
  }

  /** Under the file's own lock, so that an import under way loses nothing. */
  private async joinCorrections(
    theirs: Version,
    agreed: Agreed
  ): Promise<boolean> {
    const name = CORRECTIONS_FORMAT.fileName;
    const { content } = JSON.parse(String(await this.bytesOf(name))) as {
      content: unknown;
    };
    const others = CORRECTIONS_FORMAT.schema.parse(content);
    const file = new StoredJson(this.context.dataDir, CORRECTIONS_FORMAT);
    let isJoined = false;
    file.update(() => {
      const isChangedHere = this.stampOf(name) !== agreed.stamp;
      const own = file.readIfSound();
      // Redis can be behind, if it lost its data and another replica refilled it.
      const isBehind = theirs.changedAt < agreed.changedAt;
      if (isBehind || file.problems().length > 0) return null;
      isJoined = true;
      const all = own ? joined(others, own) : others;
      if (isChangedHere) return all;
      if (all !== others) this.keepDeleted(name);
      return others;
    });
    return isJoined;
  }

  private async replaceDamaged(
    name: string,
    theirs: Version | null
  ): Promise<void> {
    if (theirs && theirs.digest !== DELETED) {
      copyFileSync(this.pathOf(name), `${this.pathOf(name)}.damaged`);
      this.context.log.warn(
        `${name} was damaged, and is taken again from Redis`
      );
      return this.pull(name, theirs);
    }
    this.agreed[name] = { ...NEVER_HAD, stamp: this.stampOf(name) };
  }

  private async pull(name: string, theirs: Version): Promise<void> {
    const file = this.pathOf(name);
    if (theirs.digest === DELETED) {
      this.keepDeleted(name);
      await rm(file, { force: true });
    } else {
      await mkdir(path.dirname(file), { recursive: true });
      await replaceFile(file, await this.bytesOf(name));
    }
    this.agreed[name] = { ...theirs, stamp: this.stampOf(name) };
  }

  /** One deletion must not destroy every copy of what an operator imported. */
  private keepDeleted(name: string): void {
    if (this.stampOf(name) === DELETED) return;
    copyFileSync(this.pathOf(name), `${this.pathOf(name)}.deleted`);
    this.context.log.warn(
      `${name} was deleted on another replica, and is kept here as ${name}.deleted`
    );
  }

  private async push(
    name: string,
    bytes: Buffer | '',
    version: Version
  ): Promise<void> {
    const replies = await this.redis
      .multi()
      .set(bytesKey(name), bytes)
      .hset(VERSIONS, name, JSON.stringify(version))
      .exec();
    for (const [error] of replies ?? []) if (error) throw error;
  }

  private async bytesOf(name: string): Promise<Buffer> {
    const bytes = await this.redis.getBuffer(bytesKey(name));
    if (bytes) return bytes;
    throw new Error(`Redis has lost ${name}; it must not evict keys`);
  }

  private pathOf(name: string): string {
    return path.join(this.context.dataDir, name);
  }

  private isGone(name: string): boolean {
    const { stamp } = this.agreed[name] ?? NEVER_HAD;
    return stamp !== DELETED && this.stampOf(name) === DELETED;
  }

  private stampOf(name: string): string {
    const stats = statSync(this.pathOf(name), { throwIfNoEntry: false });
    return stats ? `${stats.ino} ${stats.mtimeMs} ${stats.size}` : DELETED;
  }

  /** By the system's clock, which dates files. A deletion has just been seen. */
  private modifiedAt(name: string): number {
    const stats = statSync(this.pathOf(name), { throwIfNoEntry: false });
    return stats?.mtimeMs ?? Date.now();
  }
}
