// Shown while the app has no position, with the way to give it one.
import type { ReactElement } from 'react';
import { IS_PREVIEW } from '../config/api';
import { openAppSettings } from '../services/platform/systemLinks';
import { adoptSamplePosition, useLocationState } from '../services/location';
import { Banner } from './Banner';

const OPEN_SETTINGS = {
  label: 'Open settings',
  onPress: () => void openAppSettings(),
};
const USE_SAMPLE = {
  label: 'Use a sample position',
  onPress: adoptSamplePosition,
};

export function LocationBanner(): ReactElement | null {
  const status = useLocationState(state => state.status);
  if (status !== 'denied' && status !== 'unavailable') return null;
  return (
    <Banner
      tone="caution"
      icon="locate"
      text={status === 'denied' ? 'Location is off' : 'Position not found'}
      actions={IS_PREVIEW ? [OPEN_SETTINGS, USE_SAMPLE] : [OPEN_SETTINGS]}
    />
  );
}
