import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { playerFigure, type Basis } from '../../../engine/measures';
import type { PlayerRow, Sort } from '../../../engine/playerRows';
import { t } from '../../../i18n';
import { figureText } from '../../../i18n/statText';
import { useTheme } from '../../ui';
import { figureColor } from '../figureColor';
import { COLUMNS, MAX_FONT_SCALE, tableStyles } from './tableStyles';

interface FigureRowProps {
  row: PlayerRow;
  basis: Basis;
  /** The column that is set in bold. */
  stressed: Sort['by'] | null;
}

export function FigureRow({ row: { player, counts }, basis, stressed }: FigureRowProps): ReactElement {
  const styles = tableStyles(useTheme());
  return (
    <View role="row" aria-label={player?.name ?? t('common.unknownPlayer')} style={styles.row}>
      {COLUMNS.map(({ stat, name, width }) => {
        const figure = playerFigure(stat, counts, basis);
        const { unit, value, rate } = figure;
        const text = figureText(figure);
        const sample = unit === 'percent' && rate?.of ? `\n${rate.made}/${rate.of}` : '';
        return (
          <Text
            key={stat}
            role="cell"
            // A phone's screen reader knows no tables, so each cell names its column.
            aria-label={`${name} ${text}${sample}`}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles[value ? figureColor(figure) : 'nothing'],
              width,
              stat === stressed && styles.sorted,
            ]}
          >
            {text}
            {sample !== '' && <Text style={styles.small}>{sample}</Text>}
          </Text>
        );
      })}
    </View>
  );
}

export function GuideRow(): ReactElement {
  const styles = tableStyles(useTheme());
  return (
    <View aria-hidden style={styles.guide}>
      {COLUMNS.map(({ stat, short, width }) => (
        <Text key={stat} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.small, width]}>
          {short}
        </Text>
      ))}
    </View>
  );
}
