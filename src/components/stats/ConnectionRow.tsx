import type { ReactElement } from 'react';
import type { ConnectionCounts } from '../../engine/counts';
import { count } from '../../engine/measures';
import { t } from '../../i18n';
import { type RowProps } from '../ui';
import { FigureListRow } from './FigureListRow';

interface ConnectionRowProps extends Pick<RowProps, 'title' | 'leading' | 'onPress'> {
  counts: ConnectionCounts;
}

/** Completions between two players, and how many of them scored. */
export function ConnectionRow({ counts: { completions, goals }, ...row }: ConnectionRowProps): ReactElement {
  return (
    <FigureListRow
      {...row}
      details={[goals > 0 && t('stats.count.goals', { count: goals })]}
      figure={count(completions)}
    />
  );
}
