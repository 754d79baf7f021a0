// On time, late, early, scheduled or cancelled.
import type { Punctuality } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import type { Tone } from '../theme/palettes';
import { StatusDot } from './Row';

const TONES: Record<Punctuality['state'], Tone> = {
  onTime: 'good',
  late: 'warning',
  early: 'info',
  scheduled: 'neutral',
  cancelled: 'bad',
};

export function DelayStatus({
  punctuality,
}: {
  punctuality: Punctuality;
}): ReactElement {
  return (
    <StatusDot tone={TONES[punctuality.state]} label={punctuality.label} />
  );
}
