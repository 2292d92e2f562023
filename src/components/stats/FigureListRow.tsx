import type { ReactElement } from 'react';
import type { Figure } from '../../engine/measures';
import { figureText, namedFigureText, sampleText } from '../../i18n/statText';
import { Box, joinDetails, Row, Text, type RowProps } from '../ui';
import { figureColor } from './figureColor';

interface FigureListRowProps extends Pick<RowProps, 'title' | 'details' | 'leading' | 'onPress'> {
  figure: Figure;
}

/** A row that ends in its figure, over the counts behind it. */
export function FigureListRow({ figure, ...row }: FigureListRowProps): ReactElement {
  return (
    <Row
      {...row}
      label={joinDetails([namedFigureText(row.title, figure), ...(row.details ?? [])])}
      chevron={false}
      trailing={<TrailingFigure figure={figure} />}
    />
  );
}

export function TrailingFigure({ figure }: { figure: Figure }): ReactElement {
  const sample = sampleText(figure);
  return (
    <Box alignItems="flex-end">
      <Text variant="jersey" color={figureColor(figure)}>
        {figureText(figure)}
      </Text>
      {sample !== null && <Text variant="small">{sample}</Text>}
    </Box>
  );
}
