// A filled circle: a dot, or the ground of a symbol.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/tokens';

interface Props {
  size: number;
  fill: string;
  edge?: string;
  edgeWidth?: number;
  children?: ReactNode;
}

export function Disc({
  size,
  fill,
  edge,
  edgeWidth = 2,
  children,
}: Props): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: fill,
        borderColor: edge,
        borderWidth: edge ? edgeWidth : 0,
      }}
    >
      {children}
    </View>
  );
}
