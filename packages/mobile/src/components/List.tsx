// A long list of rows that keeps the screen's margins and gaps.
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResourceStatus } from '../hooks/useResource';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { DataBanners } from './DataBanners';
import { Placeholder, type EmptyProps } from './Placeholder';
import { Section } from './Section';
import { Stack } from './Stack';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderScrollComponent' | 'getItemType' | 'onLoad'
> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[] | null;
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Shown above each row whose heading is not that of the row before. */
  headingOf?: (item: Item) => string | undefined;
  /** Where the rows came from. Its banners stay in view above them. */
  resource?: ResourceStatus;
  /** A pull down refreshes `resource`. */
  pullsToRefresh?: boolean;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  footer?: ReactElement;
  /** Shown when there are no rows, unless `resource` is loading or has failed. */
  empty?: EmptyProps;
  /** Takes the place of `empty`. */
  placeholder?: ReactElement;
}

/** Rows are re-sorted in place, so the list must not follow the one that was first. */
const KEEP_SCROLL_OFFSET = { disabled: true };

const Gap = (): ReactElement => <View style={styles.gap} />;

export function List<Item>({
  items,
  keyOf,
  renderRow,
  headingOf,
  resource,
  pullsToRefresh,
  header,
  footer,
  empty,
  placeholder = empty && <Placeholder resource={resource} empty={empty} />,
  ...rest
}: ListProps<Item>): ReactElement {
  const { colours } = useTheme();
  const headings = headingOf && items?.map(headingOf);
  const pulled = pullsToRefresh ? resource : undefined;
  return (
    <>
      {resource && <DataBanners pinned resource={resource} />}
      <FlashList
        {...rest}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <Stack>
            {headings?.[index] && headings[index] !== headings[index - 1] && (
              <Section title={headings[index]} />
            )}
            {renderRow(item, index)}
          </Stack>
        )}
        onRefresh={pulled?.refresh}
        refreshing={pulled?.refreshing}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={<Stack style={styles.header}>{header}</Stack>}
        ListFooterComponent={
          footer && <Stack style={styles.footer}>{footer}</Stack>
        }
        ListEmptyComponent={placeholder}
        // Contrast checkers cannot find the ground behind a list in a lowered sheet.
        contentContainerStyle={[
          styles.content,
          { backgroundColor: colours.ground },
        ]}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.base, paddingBottom: space.roomy },
  header: { paddingBottom: space.tight },
  footer: { paddingTop: space.snug },
  gap: { height: space.tight },
});
