import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';

interface NoPlayersProps {
  view: TeamView;
  showsActive: boolean;
}

export function NoPlayers({ view: { team, role, players }, showsActive }: NoPlayersProps): ReactElement {
  const navigation = useNavigation();
  if (players.length > 0) {
    const filter = showsActive ? 'active' : 'inactive';
    return (
      <EmptyState
        icon="archive-outline"
        title={t(`roster.none.${filter}.title`)}
        message={t(`roster.none.${filter}.message`)}
      />
    );
  }
  if (!canEdit(role)) {
    return (
      <EmptyState icon="shirt-outline" title={t('roster.empty.title')} message={t('roster.empty.viewer')} />
    );
  }
  const open = (route: 'NewPlayer' | 'ImportRoster' | 'ImportGames') => (): void =>
    navigation.navigate(route, { teamId: team.id });
  return (
    <EmptyState icon="shirt-outline" title={t('roster.empty.title')} message={t('roster.empty.editor')}>
      <Button label={t('roster.add')} onPress={open('NewPlayer')} />
      <Button kind="secondary" label={t('imports.roster.title')} onPress={open('ImportRoster')} />
      <Button kind="secondary" label={t('imports.games.title')} onPress={open('ImportGames')} />
    </EmptyState>
  );
}
