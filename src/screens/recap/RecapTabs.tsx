import { useState, type ReactElement } from 'react';
import { RecapSummary } from '../../components/recap/RecapSummary';
import { PlayerStats } from '../../components/stats/PlayerStats';
import { TeamFigures } from '../../components/stats/TeamFigures';
import { Tabs } from '../../components/ui';
import { playerRows } from '../../engine/playerRows';
import type { GameReplay } from '../../engine/replay';
import { gameStats } from '../../engine/stats';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { useStatLinks } from '../stats/useStatLinks';

const TABS = (['summary', 'team', 'players'] as const).map((value) => ({
  value,
  label: t(`recap.tabs.${value}`),
}));

interface RecapTabsProps {
  replay: GameReplay;
  view: TeamView;
  onOpenPoint: (pointId: string) => void;
}

export function RecapTabs({ replay, view, onOpenPoint }: RecapTabsProps): ReactElement {
  const { onOpenPlayer } = useStatLinks(view.team.id);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('summary');
  const stats = gameStats(replay);
  const rows = playerRows(stats, view.playersById);
  return (
    <>
      <Tabs label={t('recap.title')} options={TABS} value={tab} onChange={setTab} />
      {tab === 'summary' && (
        <RecapSummary replay={replay} rows={rows} onOpenPoint={onOpenPoint} onOpenPlayer={onOpenPlayer} />
      )}
      {tab === 'team' && <TeamFigures team={stats.team} />}
      {tab === 'players' && <PlayerStats rows={rows} onOpenPlayer={onOpenPlayer} />}
    </>
  );
}
