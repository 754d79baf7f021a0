// An endpoint is declared once; validation and the API description follow.
import type { Envelope } from '@sydney-transit/shared';
import type { z } from 'zod';
import type { PreparedReply } from './preparedReply';

export interface Call<Query, Body, Params> {
  query: Query;
  body: Body;
  params: Params;
  /** In lower case; empty on an endpoint that is `open`. */
  installId: string;
  /** Whose share the work is charged to. Made-up install ids do not change it. */
  caller: string;
  bearerToken: string | null;
  /**
   * A signal that aborts when the caller hangs up. As a getter, it would keep
   * each call's garbage until a full collection.
   */
  watchHangUp: () => AbortSignal;
}

/** Null is sent as 204. */
export type Reply<Data> = Envelope<Data> | PreparedReply<Data> | null;

export interface Endpoint<
  Data = unknown,
  Query = unknown,
  Body = unknown,
  Params = unknown,
> {
  method: 'get' | 'post' | 'delete';
  /** In Express's form: `/push/:installId`. */
  path: string;
  summary: string;
  /** Needs no install id. */
  open?: boolean;
  /** Takes `Authorization: Bearer`. */
  bearer?: boolean;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  params?: z.ZodType<Params>;
  /** The shape of `data` in a reply; absent when the reply is 204. */
  data?: z.ZodType<Data>;
  handle(
    call: Call<Query, Body, Params>
  ): Reply<NoInfer<Data>> | Promise<Reply<NoInfer<Data>>>;
}

export function defineEndpoint<Data, Query, Body, Params>(
  endpoint: Endpoint<Data, Query, Body, Params>
): Endpoint {
  return endpoint;
}
