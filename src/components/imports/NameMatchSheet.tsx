import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import type { NameChoice, NameMatch } from '../../csv/season/matches';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Box, Card, ChoiceRow, JerseyNumber, Section, Sheet } from '../ui';

interface NameMatchSheetProps {
  match: NameMatch;
  players: readonly Player[];
  onChoose: (choice: NameChoice) => void;
  onClose: () => void;
}

export function NameMatchSheet({ match, players, onChoose, onClose }: NameMatchSheetProps): ReactElement {
  const title = t('imports.games.match.title', { name: match.name });
  return (
    <Sheet title={title} onClose={onClose}>
      <Box role="radiogroup" aria-label={title}>
        <Card>
          {[true, false].map((active) => (
            <ChoiceRow
              key={String(active)}
              title={t(active ? 'imports.games.match.active' : 'imports.games.match.archived')}
              selected={match.kind === 'new' && match.active === active}
              onPress={() => onChoose({ kind: 'new', active })}
            />
          ))}
          <ChoiceRow
            title={t('imports.games.match.unknown')}
            details={[t('imports.games.match.unknownDetail')]}
            selected={match.kind === 'unknown'}
            onPress={() => onChoose({ kind: 'unknown' })}
          />
        </Card>
        {players.length > 0 && (
          <Section label={t('imports.games.match.roster')}>
            <Card>
              {sortBy(players, ({ active }) => !active).map((player) => (
                <ChoiceRow
                  key={player.id}
                  title={player.name}
                  label={playerLabel(player)}
                  details={[!player.active && t('roster.filter.inactive')]}
                  leading={<JerseyNumber number={player.number} />}
                  selected={match.kind === 'player' && match.player.id === player.id}
                  onPress={() => onChoose({ kind: 'player', player })}
                />
              ))}
            </Card>
          </Section>
        )}
      </Box>
    </Sheet>
  );
}
