// Says that a journey can no longer be made, and offers the next way on.
import type { Breakage } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Placeholder } from '../../components/Placeholder';
import { Section } from '../../components/Section';
import type { PlacedQuery } from '../../helpers/tripQuery';
import { useJourneys } from '../../hooks/useJourneys';
import type { Routes } from '../routes';
import { JourneyRow } from './JourneyRow';

interface Props {
  breakage: Breakage;
  onward: PlacedQuery;
  onOpen: (params: Routes['JourneyDetail']) => void;
}

function wordsFor({ cause, ride }: Breakage): { text: string; detail: string } {
  const { routeName, fromStop, toStop } = ride;
  const leaves = `the ${routeName} leaves ${fromStop.name} before you can reach it.`;
  return {
    cancelled: {
      text: 'Ride cancelled',
      detail: `The ${routeName} will not take you from ${fromStop.name} to ${toStop.name}.`,
    },
    missed: {
      text: 'Connection lost',
      detail: `At the last live times, ${leaves}`,
    },
    doubtful: {
      text: 'Connection in doubt',
      detail: `It relied on live times. By the timetable, ${leaves}`,
    },
  }[cause];
}

export function BrokenJourney({
  breakage,
  onward,
  onOpen,
}: Props): ReactElement {
  const journeys = useJourneys(onward);
  const next = journeys.data?.find(journey => !journey.breakage);
  return (
    <>
      <Banner
        tone={breakage.cause === 'doubtful' ? 'caution' : 'bad'}
        {...wordsFor(breakage)}
      />
      <Section
        title={
          onward.fromCurrentLocation
            ? 'Next journey'
            : `Next from ${onward.from.name}`
        }
      >
        {next ? (
          <JourneyRow
            journey={next}
            source={journeys}
            onOpen={planned => onOpen({ planned, query: onward })}
          />
        ) : (
          <Placeholder
            resource={journeys}
            empty={{ icon: 'plan', title: 'No later journey found' }}
          />
        )}
      </Section>
    </>
  );
}
