// The layout of every map screen: the map, what floats on it, and a sheet over it.
import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  TOUCH_TARGET,
  floatingShadow,
  radius,
  space,
} from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { List, type ListProps } from '../List';
import { scrollContent } from '../Screen';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from '../../helpers/mapTypes';

interface Props extends Omit<MapCanvasProps, 'insets' | 'children'> {
  onBack?: () => void;
  /** Floats at the top, beside the back button. */
  top?: ReactNode;
  /** Round floating buttons, at the top right. */
  buttons?: ReactNode;
  /** Areas, lines and markers. */
  overlays?: ReactNode;
  /** The share of the screen that the sheet covers at rest. */
  restingShare?: number;
  /** The sheet returns to rest whenever this changes. */
  subject?: unknown;
  /** Takes the place of `children`, which then come back as they were left. */
  detail?: ReactNode;
  /** A `SheetScroll` or a `SheetList`. */
  children: ReactNode;
}

const PEEK_HEIGHT = 88;
const LEAST_RESTING_HEIGHT = 244;
/** A sideways drag is left to the chips, which Android would otherwise cancel. */
const DRAG_START: [number, number] = [-8, 8];
const RESTING = 1;
const RAISED = 2;
/** The handle reaches this far above the sheet's edge, to be a full target. */
const HANDLE_REACH = 20;

/** A list's top row, kept while a detail covers it. Given once the sheet is raised, as only then can it scroll. */
const TopRow = createContext<RefObject<number | null> | null>(null);

function SheetGround(): ReactElement {
  const { colours } = useTheme();
  return <View style={[styles.ground, { backgroundColor: colours.ground }]} />;
}

/** The sheet's own `onChange` misses a drag that ends right on a snap point. */
function RaisedWatch({
  onChange,
}: {
  onChange: (isRaised: boolean) => void;
}): null {
  const { animatedIndex } = useBottomSheet();
  useAnimatedReaction(
    () => animatedIndex.get() > RAISED - 0.001,
    (isRaised, wasRaised) => {
      if (isRaised !== wasRaised) scheduleOnRN(onChange, isRaised);
    },
    [animatedIndex, onChange]
  );
  return null;
}

export function MapSheet({
  onBack,
  top,
  buttons,
  overlays,
  restingShare = 0.46,
  subject,
  detail,
  children,
  ...map
}: Props): ReactElement {
  const { colours, map: mapColours } = useTheme();
  const safeTop = useSafeAreaInsets().top + space.tight;
  const sheet = useRef<BottomSheet>(null);
  const [height, setHeight] = useState(0);
  const [isRaised, setIsRaised] = useState(false);

  const resting = Math.max(
    LEAST_RESTING_HEIGHT,
    Math.round(height * restingShare)
  );
  // The raised sheet stops beneath Back.
  const raised = height - safeTop - (onBack ? TOUCH_TARGET + HANDLE_REACH : 0);
  const snapPoints = useMemo(
    () =>
      [PEEK_HEIGHT, resting, Math.max(resting + 1, raised)].map(
        shown => shown + HANDLE_REACH
      ),
    [resting, raised]
  );

  const covered = isRaised && styles.covered;

  const topRow = useRef<number>(null);
  const wasListRaised = useRef(false);
  const hasDetail = Boolean(detail);
  useEffect(() => {
    topRow.current = null;
    wasListRaised.current = false;
    sheet.current?.snapToIndex(RESTING);
  }, [subject]);
  const swapContent = useEffectEvent(() => {
    const isBackToRaised = !hasDetail && wasListRaised.current;
    wasListRaised.current = hasDetail && isRaised;
    sheet.current?.snapToIndex(isBackToRaised ? RAISED : RESTING);
  });
  useEffect(() => swapContent(), [hasDetail]);

  // Mounted while the phone is busy, the sheet can miss its own first placing.
  const isPlaced = useRef(false);
  const place = (): void => {
    if (!isPlaced.current) sheet.current?.snapToIndex(RESTING);
  };

  // A tap does what a drag does, for those who cannot drag.
  const renderHandle = useCallback(
    () => (
      <Pressable
        role="button"
        aria-label={isRaised ? 'Show the map' : 'Expand the sheet'}
        onPress={() => sheet.current?.snapToIndex(isRaised ? RESTING : RAISED)}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: colours.border }]} />
      </Pressable>
    ),
    [isRaised, colours.border]
  );

  return (
    <View
      testID="map-sheet"
      style={[styles.screen, { backgroundColor: mapColours.land }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height > 0 && (
        <>
          <MapCanvas
            {...map}
            insets={{ top: safeTop + TOUCH_TARGET, bottom: resting }}
          >
            {overlays}
          </MapCanvas>
          <View style={[styles.floating, { top: safeTop }]}>
            {onBack && (
              <IconButton floating icon="back" label="Back" onPress={onBack} />
            )}
            <View style={[styles.column, styles.middle, covered]}>{top}</View>
            {buttons && <View style={[styles.column, covered]}>{buttons}</View>}
          </View>
          <BottomSheet
            ref={sheet}
            index={RESTING}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            activeOffsetY={DRAG_START}
            enableOverDrag={false}
            animateOnMount={false}
            // Left accessible, the sheet would hide its contents from VoiceOver.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            handleComponent={renderHandle}
            backgroundComponent={SheetGround}
            onChange={() => (isPlaced.current = true)}
          >
            <RaisedWatch onChange={setIsRaised} />
            {/* Until measured, the sheet has no height, and a list would draw every row. */}
            <View
              testID="sheet-content"
              style={[styles.content, { maxHeight: height }]}
              onLayout={place}
            >
              <TopRow value={isRaised ? topRow : null}>
                {hasDetail ? detail : children}
              </TopRow>
            </View>
          </BottomSheet>
        </>
      )}
    </View>
  );
}

export function SheetScroll({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <BottomSheetScrollView contentContainerStyle={scrollContent} tabIndex={0}>
      {children}
    </BottomSheetScrollView>
  );
}

export function SheetList<Item>(props: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const topRow = use(TopRow);
  useLayoutEffect(() => {
    const rows = list.current;
    if (!rows || !topRow || !isLoaded) return;
    if (topRow.current !== null)
      void rows.scrollToIndex({ index: topRow.current });
    return () => {
      const isPastHeader =
        rows.getAbsoluteLastScrollOffset() > rows.getFirstItemOffset();
      topRow.current = isPastHeader ? rows.getFirstVisibleIndex() : null;
    };
  }, [topRow, isLoaded]);
  return (
    <List
      {...props}
      ref={list}
      onLoad={() => setIsLoaded(true)}
      renderScrollComponent={useBottomSheetScrollableCreator()}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  floating: {
    position: 'absolute',
    left: space.snug,
    right: space.snug,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.tight,
    pointerEvents: 'box-none',
  },
  covered: { display: 'none' },
  column: { gap: space.tight, pointerEvents: 'box-none' },
  middle: { flex: 1 },
  content: { flex: 1 },
  ground: {
    ...floatingShadow,
    position: 'absolute',
    top: HANDLE_REACH,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    height: TOUCH_TARGET,
    paddingTop: HANDLE_REACH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 72, height: 4, borderRadius: radius.round },
});
