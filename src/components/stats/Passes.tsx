import orderBy from 'lodash/orderBy';
import { useState, type ReactElement } from 'react';
import { connectionsOf, type Connection } from '../../engine/combinations';
import type { Stats } from '../../engine/counts';
import { isNamed, type PlayerRow } from '../../engine/playerRows';
import { t } from '../../i18n';
import { playerName } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { HeatMap } from '../charts/HeatMap';
import { Button, Card, Columns, EmptyState, Section, useIsWide } from '../ui';
import { ConnectionRow } from './ConnectionRow';
import { Footnote } from './Footnote';

const TOP_CONNECTIONS = 8;

const touches = ({ counts }: PlayerRow): number => counts.completions + counts.catches;

interface PassesProps {
  stats: Stats;
  rows: readonly PlayerRow[];
  roster: PlayersById;
}

/** Who throws to whom. The map opens on as many of the busiest players as fit. */
export function Passes({ stats, rows, roster }: PassesProps): ReactElement {
  const fitting = useIsWide() ? 13 : 8;
  const [showsAll, setShowsAll] = useState(false);
  const top = connectionsOf(stats).slice(0, TOP_CONNECTIONS);
  if (top.length === 0) {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t('stats.passes.empty.title')}
        message={t('stats.passes.empty.message')}
      />
    );
  }

  const players = orderBy(rows.filter(isNamed).filter(touches), touches, 'desc').map(({ player }) => player);
  const shown = showsAll ? players : players.slice(0, fitting);
  const titleOf = ({ throwerId, receiverId }: Connection): string =>
    t('plays.words.pass', { actor: playerName(roster, throwerId), receiver: playerName(roster, receiverId) });
  const topText = top
    .map((each) => t('stats.reading', { name: titleOf(each), value: each.completions }))
    .join('; ');

  return (
    <Columns>
      <Section label={t('stats.passes.map')}>
        <HeatMap
          label={t('stats.passes.alt', { top: topText })}
          players={shown}
          connections={stats.connections}
        />
        <Footnote text={t('stats.passes.hint')} />
        {shown.length < players.length && (
          <Button
            kind="quiet"
            label={t('stats.showAll', { count: players.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      <Section label={t('stats.passes.top')}>
        <Card>
          {top.map((connection, at) => (
            <ConnectionRow key={at} title={titleOf(connection)} counts={connection} />
          ))}
        </Card>
      </Section>
    </Columns>
  );
}
