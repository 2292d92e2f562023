import type { ReactElement } from 'react';
import { startOf } from '../../csv/season/records';
import type { SeasonGame } from '../../csv/season/types';
import { t } from '../../i18n';
import { formatDay } from '../../utils/dates';
import { Icon, Row, Text } from '../ui';

interface SeasonGameRowProps {
  game: SeasonGame;
  /** False when the team already has the game. */
  isNew: boolean;
  isChosen: boolean;
  onToggle: (game: SeasonGame) => void;
}

export function SeasonGameRow({ game, isNew, isChosen, onToggle }: SeasonGameRowProps): ReactElement {
  const day = formatDay(startOf(game));
  const score = t('common.score', game.score);
  const box = isChosen ? 'checkbox' : 'square-outline';
  return (
    <Row
      role="checkbox"
      title={game.opponent}
      label={`${game.opponent}, ${score}, ${day}`}
      details={[day, isNew ? game.tournament : t('imports.games.imported')]}
      leading={
        <Icon name={isNew ? box : 'checkmark-done'} size={22} color={isChosen ? 'accent' : 'textSoft'} />
      }
      trailing={
        <Text variant="jersey" color={isChosen ? 'text' : 'textSoft'}>
          {score}
        </Text>
      }
      color={isChosen ? 'text' : 'textSoft'}
      selected={isChosen}
      onPress={isNew ? () => onToggle(game) : undefined}
    />
  );
}
