import { createContext, memo, useContext, type ReactElement } from 'react';
import { likelyFix } from '../../engine/repair';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { Box, joinDetails, Surface, Text } from '../ui';
import { looksTheSame, type FeedItem } from './feedItems';
import { POINT_GAP } from './feedLayout';
import { AddPlayRow, PlayRow } from './PlayRow';
import { PointHeading } from './PointHeading';
import type { FeedControls, RepairTarget } from './repairTarget';
import { ReviewRow } from './ReviewRow';

interface ContentProps {
  item: FeedItem;
  players: PlayersById;
  controls?: FeedControls;
}

function Content({ item, players, controls }: ContentProps): ReactElement {
  const { pointId } = item;
  const opening = (target: RepairTarget): (() => void) | undefined =>
    controls && (() => controls.onOpen(target));
  switch (item.kind) {
    case 'heading':
      return <PointHeading {...item.point} players={players} onPress={opening({ kind: 'point', pointId })} />;
    case 'play':
      return (
        <PlayRow
          place={item.place}
          players={players}
          onPress={opening({ kind: 'play', actionId: item.place.play.action.id })}
        />
      );
    case 'addPlay':
      return <AddPlayRow onPress={opening({ kind: 'newPlay', pointId, at: item.at })} />;
    case 'flag':
      return (
        <ReviewRow
          reason={t(`feed.flag.${item.flag}`)}
          fixLabel={t(`feed.fix.${likelyFix(item.place).kind}`)}
          onFix={controls && (() => controls.onFix(item.place))}
        />
      );
    case 'rivals':
    case 'unfinished':
    case 'deleted':
      return (
        <ReviewRow
          reason={t(`feed.review.${item.kind}.reason`)}
          fixLabel={t(`feed.review.${item.kind}.action`)}
          onFix={
            item.kind === 'deleted'
              ? controls && (() => controls.onKeep(pointId))
              : opening({ kind: item.kind, pointId })
          }
        />
      );
    case 'half':
      return (
        <Box flex={1} flexDirection="row" alignItems="center" gap="m">
          <Surface variant="ruleAbove" borderColor="outline" flex={1} />
          <Text variant="label">{joinDetails([t('plays.halfTime'), scoreText(item.point)])}</Text>
          <Surface variant="ruleAbove" borderColor="outline" flex={1} />
        </Box>
      );
  }
}

interface FeedRowProps extends ContentProps {
  height: number;
  isLast: boolean;
}

function Slice({ height, isLast, item, players, controls }: FeedRowProps): ReactElement {
  const content = <Content item={item} players={players} controls={controls} />;
  const isFirst = item.kind === 'heading';
  const marginTop = isFirst || item.kind === 'half' ? POINT_GAP : 0;
  const style = { marginTop, height: height - marginTop };
  if (item.kind === 'half') return <Box style={style}>{content}</Box>;
  // An amber play and its reason read as one row.
  const runsOn = item.kind === 'play' && item.place.play.flag !== null;
  return (
    <Surface
      variant="card"
      style={style}
      {...(!isFirst && { borderTopWidth: 0, borderTopLeftRadius: 'none', borderTopRightRadius: 'none' })}
      {...(!isLast && { borderBottomLeftRadius: 'none', borderBottomRightRadius: 'none' })}
      {...(runsOn && { borderBottomWidth: 0 })}
    >
      {content}
    </Surface>
  );
}

function isUnchanged({ item, ...before }: FeedRowProps, after: FeedRowProps): boolean {
  const names = Object.keys(before) as (keyof typeof before)[];
  return looksTheSame(item, after.item) && names.every((name) => before[name] === after[name]);
}

const ChangedSlice = memo(Slice, isUnchanged);

/** The items in view, by key. The list's own items can be a frame behind these. */
export const LatestItemsContext = createContext<ReadonlyMap<string, FeedItem>>(new Map());

/** One row at its exact height, as a slice of its point's card. An edit renders only the rows that it changes. */
export function FeedRow({ item, ...props }: FeedRowProps): ReactElement {
  return <ChangedSlice item={useContext(LatestItemsContext).get(item.key) ?? item} {...props} />;
}
