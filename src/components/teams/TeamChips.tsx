import type { ReactElement, ReactNode } from 'react';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { Chip, ChipGroup } from '../ui';

interface TeamChipsProps {
  teams: readonly TeamView[];
  teamId: string | undefined;
  onChange: (teamId: string) => void;
  /** A chip ahead of the teams. */
  children?: ReactNode;
}

export function TeamChips({ teams, teamId, onChange, children }: TeamChipsProps): ReactElement {
  return (
    <ChipGroup role="radiogroup" label={t('games.form.team')}>
      {children}
      {teams.map(({ team }) => (
        <Chip
          key={team.id}
          role="radio"
          label={team.name}
          selected={team.id === teamId}
          onPress={() => onChange(team.id)}
        />
      ))}
    </ChipGroup>
  );
}
