// Parts of the data model that the replies of several endpoints share.
import {
  ALERT_CAUSES,
  ALERT_SEVERITIES,
  DATA_SOURCES,
  TRANSIT_MODES,
  type Alert,
  type Meta,
  type StopCall,
} from '@sydney-transit/shared';
import { z } from 'zod';

export const isoTime = z.iso.datetime({ offset: true });
export const transitMode = z.enum(TRANSIT_MODES);
export const pointFields = { lat: z.number(), lon: z.number() };

export const placeRefSchema = z.object({
  name: z.string(),
  ...pointFields,
  stopId: z.string().optional(),
});

export const lineLabelFields = {
  lineId: z.string(),
  routeName: z.string(),
  colour: z.string().nullable(),
};

export const stopCallSchema = z.object({
  stopId: z.string(),
  name: z.string(),
  ...pointFields,
  plannedTime: isoTime,
  estimatedTime: isoTime.nullable(),
  platform: z.string().nullable(),
  cancelled: z.boolean(),
}) satisfies z.ZodType<StopCall>;

const alertPeriod = z.object({
  activeFrom: isoTime,
  activeTo: isoTime.nullable(),
});

export const alertSchema = alertPeriod.extend({
  id: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  lines: z.array(z.string()),
  lineNames: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  url: z.string().optional(),
  laterPeriods: z.array(alertPeriod).optional(),
  cause: z.enum(ALERT_CAUSES),
}) satisfies z.ZodType<Alert>;

export const metaSchema = z.object({
  updatedAt: isoTime,
  source: z.enum(DATA_SOURCES),
  liveUnavailable: z.boolean().optional(),
  outsideCbd: z.boolean().optional(),
  modes: z.array(transitMode).optional(),
  notices: z.array(z.string()).optional(),
}) satisfies z.ZodType<Meta>;
