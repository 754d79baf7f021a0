import type { ReactElement } from 'react';
import { Empty } from '../components/Placeholder';
import { Screen } from '../components/Screen';

export function NotBuilt({ route }: { route: { name: string } }): ReactElement {
  return (
    <Screen title={route.name}>
      <Empty icon="info" title="Not built yet" />
    </Screen>
  );
}
