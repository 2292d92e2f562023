import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import type { NameMatch } from '../../csv/season/matches';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Card, CardList, Notice, SwitchRow } from '../ui';
import { NameMatchRow } from './NameMatchRow';
import { NameMatchSheet } from './NameMatchSheet';
import type { SeasonPlan } from './useSeasonPlan';

interface NameMatchListProps {
  plan: SeasonPlan;
  players: readonly Player[];
}

export function NameMatchList({ plan, players }: NameMatchListProps): ReactElement {
  const [changing, setChanging] = useState<NameMatch | null>(null);
  // The guesses lead the list, and keep their place once they are answered.
  const [guessed] = useState(() =>
    plan.matches.flatMap((match) => (match.kind === 'player' && match.isGuess ? match.name : [])),
  );
  const activeSwitch = (
    <Card marginBottom="m">
      <SwitchRow
        title={t('imports.games.addActive')}
        details={[t('imports.games.addActiveDetail')]}
        value={plan.addsActive}
        onChange={plan.setAddsActive}
      />
    </Card>
  );
  return (
    <>
      <CardList
        items={sortBy(plan.matches, ({ name }) => !guessed.includes(name))}
        keyOf={({ name }) => name}
        header={plan.matches.some(({ kind }) => kind === 'new') ? activeSwitch : undefined}
        empty={<Notice tone="accent" marginTop="none" message={t('imports.games.noNames')} />}
        renderRow={(match) => <NameMatchRow match={match} onChange={setChanging} />}
      />
      {changing && (
        <NameMatchSheet
          match={changing}
          players={players}
          onChoose={(choice) => {
            plan.choose(changing.name, choice);
            setChanging(null);
          }}
          onClose={() => setChanging(null)}
        />
      )}
    </>
  );
}
