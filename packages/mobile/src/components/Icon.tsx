// Draws an icon. It is decoration: the control around it carries the label.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { inkColour, type Ink } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { ICON_PATHS, type IconName } from './iconPaths';

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** Outranks `tone`. */
  colour?: string;
  fill?: string;
  strokeWidth?: number;
}

export function Icon({
  name,
  size = 22,
  tone,
  colour,
  fill = 'none',
  strokeWidth = 2,
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path
        d={ICON_PATHS[name]}
        fill={fill}
        stroke={colour ?? inkColour(theme, tone)}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
