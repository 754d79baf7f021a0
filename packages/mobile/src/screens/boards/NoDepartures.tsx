// What stands in for departures that are loading, failed, or simply not there.
import type { ReactElement } from 'react';
import {
  Empty,
  Placeholder,
  type EmptyProps,
} from '../../components/Placeholder';
import { hasLeftTimetable } from '../../hooks/useBoard';
import type { ResourceStatus } from '../../hooks/useResource';

export function NoDepartures(props: {
  resource: ResourceStatus;
  empty: EmptyProps;
}): ReactElement {
  return hasLeftTimetable(props.resource) ? (
    <Empty
      icon="board"
      title="This stop is no longer in the timetable"
      hint="It may have moved or closed. Search Boards for a stop nearby."
    />
  ) : (
    <Placeholder {...props} />
  );
}
