import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { KeyFigures } from '../../components/stats/KeyFigures';
import { PlayerStats } from '../../components/stats/PlayerStats';
import { TagSummary } from '../../components/stats/TagSummary';
import { Box } from '../../components/ui';
import { Tabs } from '../../components/ui/Tabs';
import { playerRows } from '../../engine/playerRows';
import type { GameReplay } from '../../engine/replay';
import { gameStats } from '../../engine/stats';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';

const TABS = (['summary', 'players'] as const).map((value) => ({ value, label: t(`recap.tabs.${value}`) }));

interface RecapTabsProps {
  replay: GameReplay;
  view: TeamView;
  onOpenPoint: (pointId: string) => void;
}

export function RecapTabs({ replay, view }: RecapTabsProps): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('summary');
  const stats = gameStats(replay);
  const rows = playerRows(stats, view.playersById);
  const openPlayer = (playerId: string): void =>
    navigation.navigate('PlayerProfile', { teamId: view.team.id, playerId });

  return (
    <>
      <Tabs label={t('recap.title')} options={TABS} value={tab} onChange={setTab} />
      {tab === 'summary' && (
        <Box paddingTop="l">
          <KeyFigures team={stats.team} />
          <TagSummary counts={stats.team} />
        </Box>
      )}
      {tab === 'players' && <PlayerStats rows={rows} onOpenPlayer={openPlayer} />}
    </>
  );
}
