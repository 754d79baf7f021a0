// What stands in for a list that is empty, loading or failed.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isOutdated, type ResourceStatus } from '../hooks/useResource';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Action;
}

export function Empty({ icon, title, hint, action }: EmptyProps): ReactElement {
  return (
    <Stack style={styles.centred}>
      <Icon name={icon} size={32} tone="muted" strokeWidth={1.6} />
      <Text variant="item" centred>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" centred>
          {hint}
        </Text>
      ) : null}
      {action && <Button kind="secondary" {...action} />}
    </Stack>
  );
}

export function Loading(): ReactElement {
  const { colours } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colours.accent}
      size="large"
      style={styles.centred}
    />
  );
}

interface PlaceholderProps {
  resource?: ResourceStatus;
  /** Shown once a current reply has come with nothing in it; its notices replace the hint. */
  empty: EmptyProps;
}

export function Placeholder({
  resource,
  empty,
}: PlaceholderProps): ReactElement {
  if (!resource) return <Empty {...empty} />;
  const { meta, failure, loading, refresh } = resource;
  if (meta && !isOutdated(resource))
    return <Empty {...empty} hint={meta.notices?.join(' ') || empty.hint} />;
  if (loading) return <Loading />;
  if (!failure) return <Empty {...empty} />;
  return (
    <Empty
      icon={failure.kind === 'offline' ? 'offline' : 'warning'}
      title={failure.title}
      hint={failure.message}
      action={{ label: 'Try again', onPress: refresh }}
    />
  );
}

const styles = StyleSheet.create({
  centred: {
    alignItems: 'center',
    paddingVertical: space.roomy,
    paddingHorizontal: space.base,
  },
});
