// Finds the doors of a run's dockets. The backend keeps nothing of the call.
import type { DocketMatch } from '@sydney-transit/shared';
import { call } from '../http';

export async function findDoors(dockets: string[]): Promise<DocketMatch[]> {
  if (dockets.length === 0) return [];
  const reply = await call<DocketMatch[]>({
    method: 'POST',
    url: '/places/dockets',
    data: { dockets },
  });
  return reply.data;
}
