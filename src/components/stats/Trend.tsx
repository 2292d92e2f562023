import type { ReactElement } from 'react';
import type { PlayerStat } from '../../engine/measures';
import { t } from '../../i18n';
import { statName } from '../../i18n/statText';
import { GameBars, type GameBar } from '../charts/GameBars';
import { Section, SegmentedControl, Surface } from '../ui';

type TrendStat = PlayerStat | 'margin';

interface TrendProps<S extends TrendStat> {
  stats: readonly S[];
  stat: S;
  onChange: (stat: S) => void;
  bars: readonly GameBar[];
  onOpenGame: (gameId: string) => void;
}

const shortName = (stat: TrendStat): string => t(`stats.stat.${stat}.short`);

/** One of a few stats, charted over games. */
export function Trend<S extends TrendStat>({
  stats,
  stat,
  onChange,
  bars,
  onOpenGame,
}: TrendProps<S>): ReactElement {
  const options = stats.map((value) => ({ value, label: shortName(value) }));
  return (
    <Section label={t('stats.trend.title', { name: statName(stat) })}>
      <Surface variant="card" padding="m" gap="m">
        <GameBars name={statName(stat)} bars={bars} onOpenGame={onOpenGame} />
        <SegmentedControl
          label={t('stats.trend.choose')}
          options={options}
          value={stat}
          onChange={onChange}
        />
      </Surface>
    </Section>
  );
}
