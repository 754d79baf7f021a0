// Lays children down a column or along a line, a step of the scale apart.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** Keeps the screen's side margins. */
  inset?: boolean;
}

export function Stack({
  gap = 'tight',
  grow,
  inset,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: space[gap] },
        grow && { flex: 1 },
        inset && { paddingHorizontal: space.base },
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
