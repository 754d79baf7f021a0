// Clears deleted registrations out of the relay's file. SQLite zeroes a deleted
// row, but not the copies in its journal or those left when it split a page.
import Database from 'better-sqlite3';
import type { ScrubOrder } from '../services/alerts/fileRelayStore';
import { ERASING } from '../services/alerts/relayTables';

/** About 1 MB. Rewriting a larger file on every deletion would hold up writes. */
const PAGES_REWRITTEN_AT_ONCE = 256;

/** True if the file was rewritten, and not only its journal emptied. */
export default function scrub({ file, whateverSize }: ScrubOrder): boolean {
  const db = new Database(file, { fileMustExist: true }).exec(ERASING);
  try {
    const pages = Number(db.pragma('page_count', { simple: true }));
    const rewrites = whateverSize || pages <= PAGES_REWRITTEN_AT_ONCE;
    if (rewrites) db.exec('VACUUM');
    db.pragma('wal_checkpoint(TRUNCATE)');
    return rewrites;
  } finally {
    db.close();
  }
}
