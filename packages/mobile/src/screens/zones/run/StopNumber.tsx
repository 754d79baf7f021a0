// A stop's number, the same in the sheet and on the map.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export function StopNumber({
  number,
  onMap,
}: {
  number: number;
  onMap?: boolean;
}): ReactElement {
  const { colours, tones } = useTheme();
  const { solid, onSolid } = tones.good;
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: solid },
        onMap && [styles.onMap, { borderColor: colours.markerEdge }],
      ]}
    >
      <Text
        variant={onMap ? 'tag' : 'strong'}
        colour={onSolid}
        maxFontSizeMultiplier={1.3}
        aria-label={`Stop ${number}`}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  onMap: {
    minWidth: 23,
    minHeight: 23,
    paddingHorizontal: 2,
    borderWidth: 1.5,
  },
});
