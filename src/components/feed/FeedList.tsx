import debounce from 'lodash/debounce';
import { useMemo, useState, type ReactElement } from 'react';
import type { GameReplay } from '../../engine/replay';
import { Box, useAfterPaint } from '../ui';
import { feedItems } from './feedItems';
import { LatestItemsContext } from './FeedRow';
import { SizedList, type SizedListProps } from './SizedList';

/** The rows in view are noted only once the list rests, so that scrolling renders nothing more. */
const REST_MS = 150;

interface FeedListProps extends Pick<SizedListProps, 'players' | 'focus' | 'controls'> {
  replay: GameReplay;
}

/** The rows in view show a change at once. The list as a whole, with the rows that it gains or loses, follows a frame later. */
export function FeedList({ replay, players, focus, controls }: FeedListProps): ReactElement {
  const [height, setHeight] = useState(0);
  const [isUnderWay] = useState(replay.status !== 'final');
  // Anywhere but the top, where the list opens depends on how many rows fit, so its room is measured first.
  const opensAtTop = !isUnderWay && focus.pointId === undefined;

  const [inView, setInView] = useState<readonly string[]>([]);
  const [handleViewChange] = useState(() =>
    debounce<SizedListProps['onViewChange']>(
      ({ viewableItems }) => setInView(viewableItems.map(({ key }) => key)),
      REST_MS,
    ),
  );

  const isEditable = controls !== undefined;
  const items = useMemo(() => feedItems(replay, isEditable), [replay, isEditable]);
  const painted = useAfterPaint(items);
  const latest = new Map(items.filter(({ key }) => inView.includes(key)).map((item) => [item.key, item]));
  return (
    <LatestItemsContext value={latest}>
      <Box flex={1} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {(opensAtTop || height > 0) && (
          <SizedList
            items={painted}
            isUnderWay={isUnderWay}
            players={players}
            focus={focus}
            controls={controls}
            height={height}
            onViewChange={handleViewChange}
          />
        )}
      </Box>
    </LatestItemsContext>
  );
}
