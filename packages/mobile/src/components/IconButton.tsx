// A round button that shows only an icon, plain or floating over a map.
import type { ReactElement } from 'react';
import { floatingShadow, radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  floating?: boolean;
  /** Fills the icon in, as on a star that is set. */
  active?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  floating,
  active,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        { alignItems: 'center', borderRadius: radius.round },
        floating && [floatingShadow, { backgroundColor: colours.card }],
      ]}
    >
      <Icon
        name={icon}
        fill={active ? colours.accent : undefined}
        colour={active ? colours.accent : colours.text}
      />
    </Touchable>
  );
}
