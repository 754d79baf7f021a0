// Lays children down a column or along a line, a step of the scale apart.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** Stays put between a screen's heading and what scrolls. */
  pinned?: boolean;
}

export function Stack({
  gap = 'tight',
  grow,
  pinned,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: space[gap] },
        grow && { flex: 1 },
        pinned && { paddingHorizontal: space.base, paddingBottom: space.tight },
        style,
      ]}
    />
  );
}

export function Inline({
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      {...rest}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
