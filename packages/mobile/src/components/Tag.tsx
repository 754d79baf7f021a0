// Small coloured labels: a word of status, or a line's name.
import type { LegMode } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { lineColour, textColourOn } from '../theme/transitColours';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';

interface LabelProps {
  label: string;
  icon?: IconName;
  struck?: boolean;
}

function Label({
  label,
  icon,
  struck,
  ground,
  ink,
}: LabelProps & { ground: string; ink: string }): ReactElement {
  return (
    <View style={[styles.label, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={16} colour={ink} />}
      {label !== '' && (
        <Text variant="tag" colour={ink} struck={struck}>
          {label}
        </Text>
      )}
    </View>
  );
}

export function Tag({
  tone,
  ...rest
}: LabelProps & { tone: Tone }): ReactElement {
  const { wash, text } = useTheme().tones[tone];
  return <Label {...rest} ground={wash} ink={text} />;
}

/** A leg, a departure, a trip or a vehicle. */
export interface Service {
  mode: LegMode;
  routeName: string;
  colour: string | null;
  cancelled?: boolean;
}

export function LineTag({ service }: { service: Service }): ReactElement {
  const { mode, routeName, colour, cancelled } = service;
  const ground = lineColour(mode, colour);
  return (
    <Label
      label={routeName}
      icon={mode}
      struck={cancelled}
      ground={ground}
      ink={textColourOn(ground)}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
});
