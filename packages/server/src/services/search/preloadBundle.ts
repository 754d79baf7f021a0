// Has the bundled places indexed on another thread, so that a server starts sooner.
import { runOnce } from '../threads';
import { bundle } from './bundle';
import { fromImage } from './databaseImage';

export async function preloadBundle(): Promise<void> {
  const image = await runOnce<ArrayBuffer>('indexBundle', null);
  bundle(() => fromImage(image));
}
