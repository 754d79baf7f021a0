// A headed group of rows or controls.
import type { ReactElement, ReactNode } from 'react';
import { space } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Stack style={{ paddingTop: space.tight }}>
      <Text variant="section" tone="muted" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
