// Service alerts, and the lines that can be followed.
import type { Alert, Line } from '@sydney-transit/shared';
import { defineResource, type Resource } from '../resource';

/** Every alert, so that either filter works at once and offline. */
export function alertsResource(): Resource<Alert[]> {
  return defineResource('/alerts', {}, 'alertReplies');
}

export function linesResource(text: string): Resource<Line[]> {
  return defineResource('/lines', { q: text || undefined });
}
