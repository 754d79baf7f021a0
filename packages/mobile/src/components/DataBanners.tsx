// Says when what is on screen is offline, not live, or a sample.
import { formatClockFrom } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import type { ResourceState, ResourceStatus } from '../hooks/useResource';
import { now } from '../stores/clock';
import { LIVE_UNAVAILABLE } from '../services/failure';
import { recheckConnection, useIsOffline } from '../stores/connection';
import { useSaveFailed, useStored } from '../stores/stored';
import { Banner } from './Banner';

/** Without a `resource`, it speaks of the app as a whole. */
export function DataBanners({
  resource,
}: {
  resource?: ResourceStatus;
}): ReactElement {
  const offline = useIsOffline();
  const saveFailed = useSaveFailed();
  const lastContactAt = useStored('lastContactAt');
  const onStandIn = useStored('onStandIn');

  const updatedAt = resource?.receivedAt ?? lastContactAt;
  const isSample = resource ? resource.meta?.source === 'sample' : onStandIn;
  const isDegraded =
    resource?.meta && (resource.failure || resource.meta.liveUnavailable);
  const retry = {
    label: 'Retry',
    onPress: () => {
      recheckConnection();
      resource?.refresh();
    },
  };
  return (
    <>
      {offline && (
        <Banner
          tone="neutral"
          icon="offline"
          text={
            updatedAt
              ? `Offline – showing last update ${formatClockFrom(updatedAt, now())}`
              : 'Offline'
          }
          actions={[retry]}
        />
      )}
      {!offline && isDegraded && (
        <Banner
          tone="caution"
          icon="warning"
          text={LIVE_UNAVAILABLE}
          actions={[retry]}
        />
      )}
      {saveFailed && (
        <Banner
          tone="bad"
          icon="warning"
          text="Your last change could not be saved. Free up some storage on this phone."
        />
      )}
      {isSample && <Banner text="Sample data" />}
    </>
  );
}

/** What the backend says a list leaves out. An empty list's placeholder says it instead. */
export function Notices({
  resource: { data, meta },
}: {
  resource: ResourceState<unknown[]>;
}): ReactElement {
  const notices = data?.length ? meta?.notices : undefined;
  return (
    <>
      {notices?.map(text => (
        <Banner key={text} tone="caution" text={text} />
      ))}
    </>
  );
}
