import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Basis } from '../../../engine/measures';
import type { Sort, SortedRow } from '../../../engine/playerRows';
import { t } from '../../../i18n';
import { Box, Surface, useAfterPaint, useIsWide, useTheme } from '../../ui';
import { FigureRow, GuideRow } from './FigureRow';
import { NameCell } from './NameCell';
import { SortButton } from './SortButton';
import { COLUMNS, hasGuideAbove, tableStyles } from './tableStyles';

/** As many as a phone shows before it is scrolled. */
const FIRST_ROWS = 7;

interface PlayerTableProps {
  rows: readonly SortedRow[];
  basis: Basis;
  sort: Sort;
  onSort: (by: Sort['by']) => void;
  onOpenPlayer: (playerId: string) => void;
}

/** The names stay put while the figures scroll sideways. */
export function PlayerTable({ rows, basis, sort, onSort, onOpenPlayer }: PlayerTableProps): ReactElement {
  const styles = tableStyles(useTheme());
  const nameWidth = useIsWide() ? 188 : 124;
  const shown = rows.slice(0, useAfterPaint(Infinity, FIRST_ROWS));
  const sortButton = (by: Sort['by'], name: string, short: string): ReactElement => (
    <SortButton
      name={name}
      short={short}
      direction={sort.by === by ? sort.direction : null}
      onPress={() => onSort(by)}
    />
  );

  return (
    <Surface variant="card" flexDirection="row">
      <Surface variant="ruleRight" width={nameWidth}>
        {sortButton('name', t('stats.table.player'), t('stats.table.player'))}
        {shown.map(({ item: { id, player } }, at) => (
          <Fragment key={id}>
            {hasGuideAbove(at, rows.length) && <View style={styles.guide} />}
            <NameCell player={player} onOpen={onOpenPlayer} />
          </Fragment>
        ))}
      </Surface>
      <ScrollView horizontal contentContainerStyle={styles.grow}>
        <View
          role="table"
          aria-label={t('stats.table.label')}
          aria-busy={shown.length < rows.length}
          style={styles.grow}
        >
          <Box role="row" flexDirection="row">
            {COLUMNS.map(({ stat, name, short, width }) => (
              <View key={stat} role="columnheader" style={width}>
                {sortButton(stat, name, short)}
              </View>
            ))}
          </Box>
          {shown.map(({ item: row, isSmallSample }, at) => (
            <Fragment key={row.id}>
              {hasGuideAbove(at, rows.length) && <GuideRow />}
              <FigureRow row={row} basis={basis} stressed={isSmallSample ? null : sort.by} />
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </Surface>
  );
}
