// An alert's severity, cause and lines.
import { joinFacts, type Alert } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StatusDot } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { Tone } from '../../theme/palettes';

const SEVERITIES: Record<Alert['severity'], { tone: Tone; name: string }> = {
  severe: { tone: 'bad', name: 'Severe' },
  warning: { tone: 'warning', name: 'Warning' },
  info: { tone: 'info', name: 'Info' },
};

const CAUSES: Record<Alert['cause'], string> = {
  trackwork: 'Trackwork',
  delay: 'Delays',
  change: 'Service change',
  other: '',
};

interface Props {
  alert: Alert;
  /** Lines past this many are only counted. */
  mostLines?: number;
}

export function AlertTags({
  alert,
  mostLines = Infinity,
}: Props): ReactElement {
  const { tone, name } = SEVERITIES[alert.severity] ?? SEVERITIES.info;
  const others = alert.lineNames.length - mostLines;
  return (
    <Inline wrap gap="hair">
      <Inline style={{ flexGrow: 1, maxWidth: '100%' }}>
        <StatusDot tone={tone} label={joinFacts(name, CAUSES[alert.cause])} />
      </Inline>
      {alert.lineNames.slice(0, mostLines).map(line => (
        <Tag key={line} tone="neutral" label={line} />
      ))}
      {others > 0 && <Tag tone="neutral" label={`+${others} more`} />}
    </Inline>
  );
}
