// Clears deleted registrations out of the relay's file. SQLite zeroes a deleted
// row, but not the copies in its journal or those left when it split a page.
import { HOUR } from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import type { Clock } from '../../config/clock';

/** About 1 MB. Rewriting a larger file on every deletion would stall requests. */
const PAGES_REWRITTEN_AT_ONCE = 256;

export class Scrubber {
  /** The last process may have ended with a rewrite owing. */
  private isOwed = true;
  private rewrittenAt = -Infinity;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock
  ) {}

  afterDeleting(): void {
    this.isOwed = true;
    const pages = Number(this.db.pragma('page_count', { simple: true }));
    if (pages <= PAGES_REWRITTEN_AT_ONCE) this.rewrite();
    else this.emptyJournal();
  }

  rewriteIfDue(): void {
    if (this.isOwed && this.clock.now() - this.rewrittenAt >= HOUR)
      this.rewrite();
  }

  private rewrite(): void {
    this.rewrittenAt = this.clock.now();
    this.db.exec('VACUUM');
    this.emptyJournal();
    this.isOwed = false;
  }

  private emptyJournal(): void {
    this.db.pragma('wal_checkpoint(TRUNCATE)');
  }
}
