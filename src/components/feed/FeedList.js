import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import { useApp, useAppValue } from '../../context/appContext';
import { useColors } from '../../context/look';
import { useIsShortWindow } from '../../context/useIsShortWindow';
import { FeedEmpty } from './FeedEmpty';
import { GroupHeader } from './GroupHeader';
import { LoadOlder } from './LoadOlder';
import { VideoCard } from './VideoCard';

// The list holds its first visible item still when others come and go. At the top that item is this gap,
// so what is added there is seen.
const GAP = { id: 'gap', isGap: true };
const GAP_HEIGHT = 6;
// The list lays out all that it is given after every change, so it is given more only as it is scrolled.
const BATCH = 100;
const DRAW_AHEAD = 120;
// Otherwise the first screen is drawn two rows at a time, and laid out after each two.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 12 };
const CELL_WIDTH = { rows: 460, compact: 460, grid: 170, large: 420 };

const styles = StyleSheet.create({
  gap: { height: GAP_HEIGHT },
  content: { paddingHorizontal: GUTTER - 5, paddingBottom: 64 },
});

const columnsFor = (layout, width) =>
  Math.max(layout === 'grid' ? 2 : 1, Math.min(4, Math.floor(width / CELL_WIDTH[layout])));
const keyOf = (item) => item.id;
const typeOf = (item) => (item.isGap ? 'gap' : item.isHeader ? 'header' : 'video');
function spanOf(layout, item, index, columns) {
  layout.span = item.isGap || item.isHeader ? columns : 1;
}

export function FeedList({ width }) {
  const app = useApp();
  const colors = useColors();
  const items = useAppValue(({ feed }) => feed.items());
  const jump = useAppValue(({ feed }) => feed.store.getState().jump);
  const chosen = useAppValue(({ profiles }) => profiles.preferences().layout);
  const layout = useIsShortWindow() && chosen === 'rows' ? 'compact' : chosen;
  const view = useAppValue(app.feed.view);
  const isLoaded = useAppValue(({ videos }) => videos.store.getState().isLoaded);
  const [isPulled, setPulled] = useState(false);
  const [reach, setReach] = useState({ jump, count: BATCH });
  const list = useRef(null);
  const place = useRef({ id: null, isHeld: false });

  const jumpIndex = useMemo(
    () => (jump?.id ? app.feed.items().findIndex((item) => item.id === jump.id) : -1),
    [app, jump],
  );
  const count = Math.max(reach.jump === jump ? reach.count : 0, jumpIndex + 1 + BATCH);
  const data = useMemo(() => (items.length ? [GAP, ...items.slice(0, count)] : items), [items, count]);
  const columns = columnsFor(layout, width);

  async function scrollTo(id) {
    const index = data.findIndex((item) => item.id === id);
    if (index < 0) return list.current?.scrollToOffset({ offset: 0, animated: false });
    place.current = { id, isHeld: true };
    await list.current?.scrollToIndex({ index, animated: false });
    place.current.isHeld = false;
  }
  const keepPlace = () => place.current.id && scrollTo(place.current.id);
  const onJump = useEffectEvent(scrollTo);
  const onReshape = useEffectEvent(keepPlace);
  useEffect(() => {
    place.current.id = null;
    app.feed.setScrolledTo(jump?.id ?? null);
    onJump(jump?.id);
  }, [app, jump]);
  // Rotating, opening the Player beside the list and changing the layout all change the rows' heights.
  useEffect(() => {
    onReshape();
  }, [width, layout]);

  function onScroll({ nativeEvent }) {
    if (place.current.isHeld) return;
    const isScrolled = nativeEvent.contentOffset.y >= GAP_HEIGHT;
    place.current.id = isScrolled ? data[list.current?.getFirstVisibleIndex()]?.id : null;
    app.feed.setScrolledTo(place.current.id);
  }

  function pull() {
    setPulled(true);
    app.refresh.run({ isManual: true });
    app.refresh.mainRound().then(() => setPulled(false));
  }

  const renderItem = useCallback(
    ({ item }) => {
      if (item.isGap) return <View style={styles.gap} />;
      return item.isHeader ? (
        <GroupHeader group={item} hasCount={isLoaded} />
      ) : (
        <VideoCard video={item} layout={layout} isHistory={view === 'history'} />
      );
    },
    [layout, isLoaded, view],
  );

  return (
    <FlashList
      // With columns, the list keeps each line's old height when the cells change size.
      key={columns > 1 ? `${layout} ${width}` : 'one column'}
      ref={list}
      testID="feed-list"
      data={data}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      numColumns={columns}
      overrideItemLayout={spanOf}
      contentContainerStyle={styles.content}
      ListEmptyComponent={FeedEmpty}
      ListFooterComponent={view === 'channel' ? LoadOlder : null}
      onLoad={() => {
        // The list calls this just before its frame is painted.
        app.services.clock.after(0, app.noteDrawn);
        keepPlace();
      }}
      onScroll={onScroll}
      onEndReached={() => count < items.length && setReach({ jump, count: count * 2 })}
      onEndReachedThreshold={5}
      drawDistance={DRAW_AHEAD}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
    />
  );
}
