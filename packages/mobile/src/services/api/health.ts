// A first call, whose headers give the server's clock and say if it is the stand-in.
import { call } from '../http';

export async function greetBackend(): Promise<void> {
  // Screens report a failing backend themselves, and any later reply serves as well.
  await call({ url: '/health' }).catch(() => null);
}
