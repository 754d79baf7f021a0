// A reply that many callers share: serialised and compressed only once.
import type { Envelope } from '@sydney-transit/shared';
import { SharedBody } from './sharedBody';

export class PreparedReply<Data> extends SharedBody {
  constructor(readonly envelope: Envelope<Data>) {
    super(Buffer.from(JSON.stringify(envelope)), 'json', 'private, no-cache');
  }
}
