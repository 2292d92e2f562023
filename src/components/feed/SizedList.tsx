import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, type ListRenderItem, type ViewToken } from 'react-native';
import type { PlayersById } from '../../types/views';
import { pageStyles } from '../ui';
import type { FeedItem } from './feedItems';
import { layOut, POINT_GAP, topForEnd, topForPoint, type FeedCell } from './feedLayout';
import { FeedRow } from './FeedRow';
import type { FeedControls } from './repairTarget';

/** A reader this near the end is following the game. */
const FOLLOW_WITHIN = 60;

const ANY_PART_IN_VIEW = { itemVisiblePercentThreshold: 0 };

const CONTENT_STYLE = [pageStyles.content, { paddingBottom: POINT_GAP }];

/** A row has its exact height, so it needs no view around it to be measured by. */
function BareCell({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export interface SizedListProps {
  items: readonly FeedItem[];
  isUnderWay: boolean;
  players: PlayersById;
  /** The list goes to this point whenever the object is replaced. With none, a live game opens at its end. */
  focus: { pointId?: string };
  /** Absent for a viewer. */
  controls?: FeedControls;
  height: number;
  onViewChange: (change: { viewableItems: ViewToken[] }) => void;
}

/** The feed's rows, and where they are scrolled to. */
export function SizedList({
  items,
  isUnderWay,
  players,
  focus,
  controls,
  height,
  onViewChange,
}: SizedListProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cells = layOut(items, fontScale);
  const [opened] = useState(() => {
    const top = topForPoint(cells, focus.pointId, height) ?? (isUnderWay ? topForEnd(cells, height) : 0);
    return { focus, top };
  });
  const [initialIndex, setInitialIndex] = useState(opened.top);
  const list = useRef<FlatList<FeedCell>>(null);
  const scrolled = useRef(0);
  const contentHeight = useRef(Infinity);

  const showFocus = useEffectEvent(() => {
    const index = topForPoint(cells, focus.pointId, height);
    if (focus !== opened.focus && index !== undefined)
      list.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => showFocus(), [focus]);

  const handleScroll = (offset: number): void => {
    // In a browser, a list with an initial index takes offset 0 for "not scrolled yet" and stays blank.
    if (offset === 0 && scrolled.current > 0) setInitialIndex(0);
    scrolled.current = offset;
  };

  const handleContentSize = (_: number, grown: number): void => {
    const wasAtEnd = scrolled.current + height >= contentHeight.current - FOLLOW_WITHIN;
    if (isUnderWay && wasAtEnd && grown > contentHeight.current) {
      scrolled.current = Math.max(0, grown - height);
      list.current?.scrollToOffset({ offset: scrolled.current, animated: false });
    }
    contentHeight.current = grown;
  };

  const renderCell: ListRenderItem<FeedCell> = ({ item: { item, length, isLast } }) => (
    <FeedRow item={item} height={length} isLast={isLast} players={players} controls={controls} />
  );

  return (
    <FlatList
      ref={list}
      testID="feed"
      // A viewer's rows take no focus, and a keyboard must still be able to scroll them.
      tabIndex={controls ? undefined : 0}
      data={cells}
      keyExtractor={({ item }) => item.key}
      renderItem={renderCell}
      CellRendererComponent={BareCell}
      getItemLayout={(data, index) => data?.[index] ?? { index, offset: 0, length: 0 }}
      initialScrollIndex={initialIndex}
      initialNumToRender={10}
      maxToRenderPerBatch={8}
      windowSize={3}
      viewabilityConfig={ANY_PART_IN_VIEW}
      onViewableItemsChanged={onViewChange}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      onContentSizeChange={handleContentSize}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
