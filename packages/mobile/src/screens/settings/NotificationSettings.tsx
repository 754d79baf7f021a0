// The notification switch and quiet hours.
import {
  DEFAULT_QUIET_HOURS,
  dayOf,
  formatClock,
  fromWallTime,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Banner } from '../../components/Banner';
import { Row, Titled } from '../../components/Row';
import { Section } from '../../components/Section';
import { Inline, Stack } from '../../components/Stack';
import { SmallPrint } from '../../components/Text';
import { askToNotify } from '../../hooks/usePushProblem';
import { DateTimePicker } from '../../components/picker/DateTimePicker';
import { useStored } from '../../stores/stored';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PushBanner } from '../alerts/PushBanner';
import { changePreferences } from './changePreferences';

/** The picker takes an instant, and on this day the clocks skip no hour. */
const ORDINARY_DAY = dayOf({ year: 2026, month: 1, dayOfMonth: 15 });
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

interface SwitchRowProps {
  title: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

function SwitchRow({ on, onChange, ...words }: SwitchRowProps): ReactElement {
  const { colours, tones } = useTheme();
  const thumb = colours.onButton;
  return (
    <Row
      role="checkbox"
      selected={on}
      onPress={() => onChange(!on)}
      actions={
        <Switch
          aria-label={words.title}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: colours.accent, false: tones.neutral.solid }}
          // The browser preview takes the second of these.
          {...{ thumbColor: thumb, activeThumbColor: thumb }}
          style={{ marginRight: space.snug }}
        />
      }
    >
      <Titled {...words} />
    </Row>
  );
}

interface TimeProps {
  label: string;
  /** `HH:mm`. */
  clock: string;
  onChange: (clock: string) => void;
}

function QuietTime({ label, clock, onChange }: TimeProps): ReactElement {
  const [hour, minute] = clock.split(':').map(Number);
  return (
    <Stack gap="hair" style={{ flexGrow: 1 }}>
      <SmallPrint>{label}</SmallPrint>
      <DateTimePicker
        mode="time"
        label={label}
        value={fromWallTime({ day: ORDINARY_DAY, minute: hour * 60 + minute })}
        onChange={instant => onChange(formatClock(instant))}
      />
    </Stack>
  );
}

export function NotificationSettings(): ReactElement {
  const { notificationsOn, quietStart, quietEnd, lastQuietHours } =
    useStored('preferences');
  return (
    <Section title="Notifications">
      <SwitchRow
        title="Alerts on my lines"
        detail="They arrive while the app is on screen. Any you miss are caught up when you open it."
        on={notificationsOn}
        onChange={on => {
          changePreferences({ notificationsOn: on });
          if (on) askToNotify();
        }}
      />
      <PushBanner />
      <SwitchRow
        title="Quiet hours"
        detail="Alerts are listed but not notified. A loading zone timer still sounds."
        on={Boolean(quietStart && quietEnd)}
        onChange={on =>
          changePreferences(
            on
              ? (lastQuietHours ?? DEFAULT_QUIET_HOURS)
              : { ...NO_QUIET_HOURS, lastQuietHours: { quietStart, quietEnd } }
          )
        }
      />
      {quietStart && quietEnd ? (
        <Inline wrap>
          <QuietTime
            label="Quiet from"
            clock={quietStart}
            onChange={clock => changePreferences({ quietStart: clock })}
          />
          <QuietTime
            label="Quiet until"
            clock={quietEnd}
            onChange={clock => changePreferences({ quietEnd: clock })}
          />
        </Inline>
      ) : null}
      {quietStart !== null && quietStart === quietEnd && (
        <Banner
          tone="caution"
          text="The two times are the same, so nothing is silenced."
        />
      )}
    </Section>
  );
}
