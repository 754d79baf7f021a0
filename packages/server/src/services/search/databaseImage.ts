// Hands an in-memory database from one thread to another. A resizable buffer has
// pages of its own, which can be given back; malloc would keep an ordinary one's.
/// <reference lib="es2024.arraybuffer" />
import Database from 'better-sqlite3';

/** Closes the database. */
export function toImage(db: Database.Database): ArrayBuffer {
  const bytes = db.exec('PRAGMA temp_store = MEMORY; VACUUM').serialize();
  db.close();
  const image = new ArrayBuffer(bytes.length, { maxByteLength: bytes.length });
  new Uint8Array(image).set(bytes);
  return image;
}

/** Empties the image. */
export function fromImage(image: ArrayBuffer): Database.Database {
  const db = new Database(Buffer.from(image, 0, image.byteLength));
  image.resize(0);
  return db;
}
