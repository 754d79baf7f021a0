// A reply that many callers share: serialised and compressed only once.
import type { Envelope } from '@sydney-transit/shared';
import { jsonBody, type Body } from './body';

export class PreparedReply<Data> {
  readonly body: Body;

  constructor(readonly envelope: Envelope<Data>) {
    this.body = jsonBody(envelope, 'private, no-cache');
  }
}
