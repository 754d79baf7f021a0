// The system's own date and time pickers, held to Sydney's time zone.
import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  formatClock,
  formatDay,
  fromWallTime,
  toWallTime,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TOUCH_TARGET, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { withinLimits } from './limits';
import type { DateTimePickerProps } from './types';

function systemProps({ value, minimum, maximum }: DateTimePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
} {
  return {
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    timeZoneName: 'Australia/Sydney',
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { dark, colours } = useTheme();
  return (
    <SystemPicker
      {...systemProps(props)}
      mode={props.mode}
      display="compact"
      // iOS has no 24-hour switch: the clock follows the locale.
      locale="en-GB"
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={colours.link}
      accessibilityLabel={props.label}
      onValueChange={(_event, date) =>
        props.onChange(withinLimits(date.getTime(), props))
      }
      style={styles.inline}
    />
  );
}

/** Android has no dialog for both, so the date's leads on to the time's. */
function openAndroidDialogs(props: DateTimePickerProps): void {
  const askTime = (day: number): void =>
    DateTimePickerAndroid.open({
      ...systemProps(props),
      value: new Date(fromWallTime({ ...toWallTime(props.value), day })),
      mode: 'time',
      is24Hour: true,
      onValueChange(_event, time) {
        const { minute } = toWallTime(time.getTime());
        props.onChange(withinLimits(fromWallTime({ day, minute }), props));
      },
    });
  if (props.mode === 'time') return askTime(toWallTime(props.value).day);
  DateTimePickerAndroid.open({
    ...systemProps(props),
    mode: 'date',
    onValueChange: (_event, date) => askTime(toWallTime(date.getTime()).day),
  });
}

function AndroidField(props: DateTimePickerProps): ReactElement {
  const { colours } = useTheme();
  const clock = formatClock(props.value);
  const shown =
    props.mode === 'time'
      ? clock
      : `${formatDay(toWallTime(props.value).day)}, ${clock}`;
  return (
    <Touchable
      aria-label={`${props.label}, ${shown}`}
      onPress={() => openAndroidDialogs(props)}
      style={[styles.field, { backgroundColor: colours.fill }]}
    >
      <Text variant="body">{shown}</Text>
    </Touchable>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidField {...props} />
  ) : (
    <IosPicker {...props} />
  );
}

const styles = StyleSheet.create({
  inline: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start' },
  field: { borderRadius: radius.row, paddingHorizontal: space.snug },
});
