// Settings: trip defaults, the vehicle, notifications, privacy and the credits.
import { WALK_LIMITS } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipChoice, ChipFilter } from '../../components/Chip';
import { DataBanners } from '../../components/DataBanners';
import { ConfirmDialog } from '../../components/Dialog';
import { Titled } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SmallPrint } from '../../components/Text';
import { MODE_OPTIONS } from '../../helpers/modes';
import type { ScreenProps } from '../routes';
import { deleteMyData } from '../../services/privacy/deleteMyData';
import { useStored } from '../../stores/stored';
import { VehicleChoice } from '../zones/parts/VehicleChoice';
import { changePreferences } from './changePreferences';
import { CREDITS, PRIVACY_NOTE } from './notes';
import { NotificationSettings } from './NotificationSettings';

const WALK_OPTIONS = WALK_LIMITS.map(metres => ({
  value: metres,
  label: `${metres} m`,
}));

function TripSettings(): ReactElement {
  const { defaultModes, maxWalk } = useStored('preferences');
  return (
    <>
      <Section title="Default modes">
        <ChipFilter
          label="Default modes"
          options={MODE_OPTIONS}
          values={defaultModes}
          onChange={modes => {
            if (modes.length > 0) changePreferences({ defaultModes: modes });
          }}
        />
        {defaultModes.length === 1 && (
          <SmallPrint>At least one mode stays on.</SmallPrint>
        )}
      </Section>
      <Section title="Maximum walking distance">
        <ChipChoice<number>
          label="Maximum walking distance"
          options={WALK_OPTIONS}
          value={maxWalk}
          onChange={metres => changePreferences({ maxWalk: metres })}
        />
        <SmallPrint>
          This applies to each walk of a journey, not to their total.
        </SmallPrint>
      </Section>
    </>
  );
}

function Privacy(): ReactElement {
  const [confirming, setConfirming] = useState(false);
  return (
    <Section title="Privacy">
      {PRIVACY_NOTE.map(point => (
        <Titled key={point.title} {...point} />
      ))}
      <Button
        kind="destructive"
        icon="bin"
        label="Delete my data"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          destructive
          title="Delete all your data?"
          message="This erases your places, trips, favourites, followed lines, settings, any running timer or run, and your record of stops, signs and notes. The server's record of your lines is erased too, as soon as it can be reached. It cannot be undone."
          confirmLabel="Delete everything"
          onConfirm={() => void deleteMyData()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings" onBack={() => navigation.goBack()}>
      <Scroll>
        <DataBanners />
        <TripSettings />
        <Section title="My vehicle">
          <VehicleChoice />
        </Section>
        <NotificationSettings />
        <Privacy />
        <Section title="Credits">
          {CREDITS.map(credit => (
            <Titled key={credit.title} {...credit} />
          ))}
        </Section>
      </Scroll>
    </Screen>
  );
}
