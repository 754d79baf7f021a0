// The platform beneath a stop's name, unless the name already ends with it.
import type { LegMode } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { platformAfter } from '../helpers/modes';
import { Text } from './Text';

interface Props {
  mode: LegMode;
  stopName: string;
  platform: string | null;
  /** Where the traveller gets on, which matters most. */
  boarding?: boolean;
}

export function PlatformLine({
  mode,
  stopName,
  platform,
  boarding,
}: Props): ReactElement | null {
  const text = platformAfter(stopName, { mode, platform });
  if (!text) return null;
  return (
    <Text
      variant={boarding ? 'tag' : 'detail'}
      tone={boarding ? undefined : 'muted'}
    >
      {text}
    </Text>
  );
}
