// Says when what is on screen is offline, old, not live, or a sample.
import { formatAge, formatClockFrom } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { isOutdated, type ResourceStatus } from '../hooks/useResource';
import { LIVE_UNAVAILABLE } from '../services/failure';
import { now } from '../stores/clock';
import { recheckConnection, useIsOffline } from '../stores/connection';
import { useSaveFailed, useStored } from '../stores/stored';
import { Banner } from './Banner';
import { Stack } from './Stack';

interface Props {
  /** Without it, the banners speak of the app as a whole. */
  resource?: ResourceStatus;
  /** Stays put above what scrolls. */
  pinned?: boolean;
}

export function DataBanners({ resource, pinned }: Props): ReactElement | null {
  const offline = useIsOffline();
  const saveFailed = useSaveFailed();
  const lastContactAt = useStored('lastContactAt');
  const onStandIn = useStored('onStandIn');

  const updatedAt = resource?.receivedAt ?? lastContactAt;
  const clock = updatedAt && formatClockFrom(updatedAt, now());
  const age =
    updatedAt && resource && isOutdated(resource)
      ? `Showing last update ${clock}, ${formatAge(updatedAt, now())}`
      : undefined;
  const isSample = resource ? resource.meta?.source === 'sample' : onStandIn;
  const failure = resource?.failure;
  const isDegraded =
    resource?.meta &&
    (resource.meta.liveUnavailable ||
      (failure && resource.meta.source !== 'published'));
  const retry = {
    label: 'Retry',
    onPress: () => {
      recheckConnection();
      resource?.refresh();
    },
  };

  let freshness: ReactElement | null = null;
  if (offline)
    freshness = (
      <Banner
        tone="neutral"
        icon="offline"
        text={clock ? `Offline – showing last update ${clock}` : 'Offline'}
        actions={[retry]}
      />
    );
  else if (age && resource?.loading)
    freshness = (
      <Banner tone="neutral" icon="refresh" text="Updating…" detail={age} />
    );
  else if (isDegraded)
    freshness = (
      <Banner
        tone="caution"
        text={failure?.kind === 'refused' ? failure.message : LIVE_UNAVAILABLE}
        detail={age}
        actions={[retry]}
      />
    );
  if (!freshness && !saveFailed && !isSample) return null;
  return (
    <Stack pinned={pinned}>
      {freshness}
      {saveFailed && (
        <Banner
          tone="bad"
          text="Your last change could not be saved. Free up some storage on this phone."
        />
      )}
      {isSample && <Banner text="Sample data" />}
    </Stack>
  );
}

/** What the backend says a list leaves out. An empty list's placeholder says it instead. */
export function Notices({
  resource: { data, meta },
}: {
  resource: ResourceStatus & { data?: unknown[] | null };
}): ReactElement {
  const notices = data?.length === 0 ? undefined : meta?.notices;
  return (
    <>
      {notices?.map(text => (
        <Banner key={text} tone="caution" icon="info" text={text} />
      ))}
    </>
  );
}
