import type { ReactElement } from 'react';
import { QuickFixSheet } from '../../components/tracker/QuickFixSheet';
import { SubstitutionSheet } from '../../components/tracker/SubstitutionSheet';
import type { LiveGame } from '../../hooks/useGames';
import { useRepairs } from '../../hooks/useRepairs';
import { useTracking } from '../../hooks/useTracking';
import type { Player } from '../../types/records';
import { GameMenu } from '../games/GameMenu';

export type SheetName = 'menu' | 'fix' | 'substitute';

interface TrackerSheetsProps {
  name: SheetName;
  live: LiveGame;
  players: readonly Player[];
  onPlays: () => void;
  onClose: () => void;
}

export function TrackerSheets({
  name,
  live,
  players,
  onPlays,
  onClose,
}: TrackerSheetsProps): ReactElement | null {
  const { game, points } = live.replay;
  const { substitute } = useTracking(game.id);
  const { editPlay } = useRepairs(game.id);
  const outcome = points.at(-1)?.outcome;
  const action = outcome?.plays.at(-1)?.action;

  if (name === 'menu') return <GameMenu live={live} onClose={onClose} />;
  if (name === 'substitute' && outcome) {
    const handleSubstitute = (outId: string, inId: string): void => {
      substitute(outId, inId);
      onClose();
    };
    return (
      <SubstitutionSheet
        players={players}
        onField={outcome.onField}
        onSubstitute={handleSubstitute}
        onClose={onClose}
      />
    );
  }
  if (!outcome || !action) return null;
  return (
    <QuickFixSheet
      action={action}
      outcome={outcome}
      players={players}
      onFix={(details) => {
        editPlay(action.id, details);
        onClose();
      }}
      onMore={onPlays}
      onClose={onClose}
    />
  );
}
