// Limits each install, and each address at a ceiling that fits a carrier's.
import { MINUTE } from '@sydney-transit/shared';
import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from '../errors';
import { installIdOf } from './handler';

const INSTALLS_PER_ADDRESS = 20;

function perMinute(
  limit: number,
  who: string,
  options: Partial<Options> = {}
): RequestHandler {
  return rateLimit({
    windowMs: MINUTE,
    limit,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          429,
          'rate_limited',
          `Over the limit of ${limit} calls a minute for one ${who}`,
          60
        )
      ),
    ...options,
  });
}

export function rateLimits(callsPerMinute: number): RequestHandler[] {
  if (callsPerMinute === 0) return [];
  return [
    perMinute(callsPerMinute, 'install', { keyGenerator: installIdOf }),
    perMinute(callsPerMinute * INSTALLS_PER_ADDRESS, 'address'),
  ];
}
