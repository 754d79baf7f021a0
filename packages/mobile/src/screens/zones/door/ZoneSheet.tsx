// The sheet's list: the search, its options, and the zones nearest first.
import {
  holidayOn,
  toWallTime,
  type PlaceRef,
  type Point,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { FieldButton } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { LocationBanner } from '../../../components/LocationBanner';
import { SheetList, SheetScroll } from '../../../components/map/MapSheet';
import { Empty, Placeholder } from '../../../components/Placeholder';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { NoteLine } from '../parts/Notes';
import type { Stage } from '../parts/scene';
import { ZoneBanners } from '../parts/ZoneBanners';
import { ZoneLegend } from '../parts/ZoneSymbol';
import { Garages } from './Garages';
import type { ZoneList } from './zoneList';
import { ZoneOptions } from './ZoneOptions';
import { CloserRow, ZoneRow } from './ZoneRow';

interface Props {
  stage: Stage;
  list: ZoneList;
  at: number;
  /** What the search field shows. */
  heading: string | undefined;
  /** How the door's position was estimated. */
  caveat: string | undefined;
  door: PlaceRef | null;
  /** The door, or the van when the driver asked for zones near them. */
  anchor: Point | null;
  onSearch: () => void;
  onClear: () => void;
  onOpenRecord: () => void;
}

export function ZoneSheet({
  stage: { resource, vehicle, now, select },
  list: { rows, message, closer, isNo },
  at,
  heading,
  caveat,
  door,
  anchor,
  onSearch,
  onClear,
  onOpenRecord,
}: Props): ReactElement {
  // With no zones nothing else is of use, and would push Try again out of view.
  if (resource.meta === null)
    return (
      <SheetScroll>
        <Placeholder
          resource={resource}
          empty={{ icon: 'truck', title: 'No zones' }}
        />
      </SheetScroll>
    );

  const legend = <ZoneLegend mayLoad={vehicle !== 'passengerVehicle'} />;
  const holiday = holidayOn(toWallTime(at).day);
  return (
    <SheetList
      items={rows}
      keyOf={({ zone }) => zone.id}
      header={
        <>
          <Inline gap="hair">
            <Stack grow>
              <FieldButton
                label="Delivery address"
                value={heading}
                onPress={onSearch}
                onClear={onClear}
              />
            </Stack>
            <IconButton
              icon="list"
              label="Your record"
              onPress={onOpenRecord}
            />
          </Inline>
          {caveat ? (
            <Text variant="detail" tone="caution">
              {caveat}
            </Text>
          ) : null}
          {door && <NoteLine subject={door} />}
          <ZoneOptions
            vehicle={vehicle}
            at={at}
            now={now}
            hasStay={!!anchor}
            door={door}
          />
          {message ? <Banner tone="warning" text={message} /> : null}
          {isNo && anchor && <Garages near={anchor} />}
          <ZoneBanners
            resource={resource}
            at={at}
            isHolidaySaid={!!holiday && message?.startsWith(holiday.name)}
          />
          {!door && <LocationBanner />}
        </>
      }
      headingOf={({ heading }) => heading}
      renderRow={(row, index) => (
        <>
          <ZoneRow
            row={row}
            hasDoor={!!door}
            at={at}
            now={now}
            onPress={() => select(row.zone)}
          />
          {closer && index === 0 && (
            <CloserRow
              row={closer}
              at={at}
              now={now}
              onPress={() => select(closer.zone)}
            />
          )}
          {!anchor && index === 0 && legend}
        </>
      )}
      placeholder={
        vehicle === 'passengerVehicle' ? (
          legend
        ) : (
          <Empty
            icon="walk"
            title="No zone to offer"
            hint="Try another door, time or length of stay."
          />
        )
      }
    />
  );
}
