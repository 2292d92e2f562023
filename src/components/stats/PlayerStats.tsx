import { useState, type ReactElement } from 'react';
import { playerFigure, type Basis } from '../../engine/measures';
import { sortRows, type PlayerRow, type Sort } from '../../engine/playerRows';
import { t } from '../../i18n';
import { statName } from '../../i18n/statText';
import { Box, SegmentedControl, Text, useIsWide } from '../ui';
import { Footnote } from './Footnote';
import { NoPlayerStats } from './NoPlayerStats';
import { PlayerTable } from './table/PlayerTable';

const BASES = (['totals', 'perPoint'] as const).map((value) => ({ value, label: t(`stats.table.${value}`) }));

function nextSort(sort: Sort, by: Sort['by']): Sort {
  if (sort.by === by) return { by, direction: sort.direction === 'desc' ? 'asc' : 'desc' };
  return { by, direction: by === 'name' ? 'asc' : 'desc' };
}

interface PlayerStatsProps {
  rows: readonly PlayerRow[];
  onOpenPlayer: (playerId: string) => void;
}

/** The player table with its controls. Tapping a column sorts by it and explains it. */
export function PlayerStats({ rows, onOpenPlayer }: PlayerStatsProps): ReactElement {
  const isWide = useIsWide();
  const [basis, setBasis] = useState<Basis>('totals');
  const [sort, setSort] = useState<Sort>({ by: 'plusMinus', direction: 'desc' });
  const [first] = rows;
  if (!first) return <NoPlayerStats />;

  const isByRate = sort.by !== 'name' && playerFigure(sort.by, first.counts, basis).rate !== undefined;
  return (
    <Box paddingTop="l">
      <Box flexDirection={isWide ? 'row-reverse' : 'column'} gap="s" marginBottom="s">
        <Box minWidth={260}>
          <SegmentedControl
            label={t('stats.table.basis')}
            options={BASES}
            value={basis}
            onChange={setBasis}
          />
        </Box>
        <Box flexGrow={1} flexShrink={1} minHeight={36} justifyContent="center" marginHorizontal="xs">
          <Text variant="caption" aria-live="polite">
            {sort.by === 'name' ? (
              t('stats.table.byName')
            ) : (
              <>
                <Text variant="captionStrong">{statName(sort.by)}</Text> · {t(`stats.stat.${sort.by}.about`)}
              </>
            )}
          </Text>
        </Box>
      </Box>
      <PlayerTable
        rows={sortRows(rows, sort, basis)}
        basis={basis}
        sort={sort}
        onSort={(by) => setSort((current) => nextSort(current, by))}
        onOpenPlayer={onOpenPlayer}
      />
      {isByRate && <Footnote text={t('stats.smallSamples')} />}
    </Box>
  );
}
