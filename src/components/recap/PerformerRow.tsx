import type { ReactElement } from 'react';
import { PLAYER_STATS } from '../../engine/measures';
import type { NamedRow } from '../../engine/playerRows';
import { contributions } from '../../i18n/statText';
import { FigureListRow } from '../stats/FigureListRow';
import { JerseyNumber } from '../ui';

interface PerformerRowProps {
  row: NamedRow;
  onPress?: () => void;
}

export function PerformerRow({ row: { player, counts }, onPress }: PerformerRowProps): ReactElement {
  return (
    <FigureListRow
      leading={<JerseyNumber number={player.number} />}
      title={player.name}
      details={contributions(counts)}
      figure={PLAYER_STATS.plusMinus(counts)}
      onPress={onPress}
    />
  );
}
