import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { bestGroups, pairsOf, type GroupStat } from '../../engine/combinations';
import type { Stats } from '../../engine/counts';
import type { Ranked } from '../../engine/ranking';
import { t } from '../../i18n';
import { playerName, shortName } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { nameOrder } from '../../utils/nameOrder';
import { Box, Card, Section, SegmentedControl, Text } from '../ui';
import { TrailingFigure } from './FigureListRow';
import { Footnote } from './Footnote';

const SIDES = (['holdRate', 'breakRate'] as const).map((value) => ({
  value,
  label: t(`stats.lines.${value}`),
}));

interface GroupsProps {
  label: string;
  groups: readonly Ranked<string[]>[];
  nameOf: (playerId: string) => string;
}

function Groups({ label, groups, nameOf }: GroupsProps): ReactElement {
  return (
    <Section label={label}>
      <Box role="list" aria-label={label}>
        <Card>
          {groups.map(({ item, figure, isSmallSample }) => (
            <Box
              key={item.join()}
              accessible
              role="listitem"
              flexDirection="row"
              alignItems="center"
              gap="m"
              paddingHorizontal="l"
              paddingVertical="s"
            >
              <Box flex={1}>
                <Text>{sortBy(item.map(nameOf), nameOrder).join(', ')}</Text>
                {isSmallSample && <Text variant="caption">{t('stats.smallSample')}</Text>}
              </Box>
              <TrailingFigure figure={figure} />
            </Box>
          ))}
        </Card>
      </Box>
    </Section>
  );
}

interface BestTogetherProps {
  lines: Stats['lines'];
  roster: PlayersById;
}

/** The pairs and lines that win most. O and D points are ranked apart, since a hold is much the easier. */
export function BestTogether({ lines, roster }: BestTogetherProps): ReactElement {
  const [stat, setStat] = useState<GroupStat>('holdRate');
  const bestLines = bestGroups(lines, stat).slice(0, 3);
  return (
    <Box paddingTop="l">
      <SegmentedControl label={t('stats.lines.side')} options={SIDES} value={stat} onChange={setStat} />
      {bestLines.length > 0 && (
        <>
          <Groups
            label={t('stats.lines.pairs')}
            groups={bestGroups(pairsOf(lines), stat).slice(0, 5)}
            nameOf={(id) => playerName(roster, id)}
          />
          <Groups
            label={t('stats.lines.lines')}
            groups={bestLines}
            nameOf={(id) => shortName(playerName(roster, id))}
          />
        </>
      )}
      <Footnote text={t(bestLines.length > 0 ? 'stats.smallSamples' : 'stats.lines.none')} />
    </Box>
  );
}
