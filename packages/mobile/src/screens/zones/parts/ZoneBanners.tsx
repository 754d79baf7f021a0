// What a driver must know of the day and of the data, whichever zone they look at.
import { holidayBanner, toWallTime } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { DataBanners, Notices } from '../../../components/DataBanners';
import type { ResourceStatus } from '../../../hooks/useResource';

export function ZoneBanners({
  resource,
  at,
  isHolidaySaid,
}: {
  resource: ResourceStatus;
  at: number;
  isHolidaySaid?: boolean;
}): ReactElement {
  const holiday = !isHolidaySaid && holidayBanner(toWallTime(at).day);
  return (
    <>
      <Notices resource={resource} />
      {holiday ? (
        <Banner tone="caution" icon="calendar" text={holiday} />
      ) : null}
      {/* Zones are published, not live, so a failing backend takes nothing from a stored copy. */}
      <DataBanners resource={{ ...resource, failure: null }} />
    </>
  );
}
