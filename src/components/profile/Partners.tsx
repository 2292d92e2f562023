import type { ReactElement } from 'react';
import { connectionsOf } from '../../engine/combinations';
import type { Stats } from '../../engine/counts';
import { t } from '../../i18n';
import { playerName } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { ConnectionRow } from '../stats/ConnectionRow';
import { Card, Columns, JerseyNumber, Section } from '../ui';

const PLACES = 3;
const WAYS = [
  { name: 'throwsTo', own: 'throwerId', other: 'receiverId' },
  { name: 'catchesFrom', own: 'receiverId', other: 'throwerId' },
] as const;

interface PartnersProps {
  playerId: string;
  stats: Stats;
  roster: PlayersById;
  onOpenPlayer: (playerId: string) => void;
}

/** Whom a player throws to and catches from most. */
export function Partners({ playerId, stats, roster, onOpenPlayer }: PartnersProps): ReactElement {
  return (
    <Columns>
      {WAYS.map(({ name, own, other }) => {
        const top = connectionsOf(stats)
          .filter((each) => each[own] === playerId)
          .slice(0, PLACES);
        return (
          top.length > 0 && (
            <Section key={name} label={t(`profile.${name}`)}>
              <Card>
                {top.map((connection, at) => (
                  <ConnectionRow
                    key={at}
                    leading={<JerseyNumber number={roster.get(connection[other])?.number} />}
                    title={playerName(roster, connection[other])}
                    counts={connection}
                    onPress={() => onOpenPlayer(connection[other])}
                  />
                ))}
              </Card>
            </Section>
          )
        );
      })}
    </Columns>
  );
}
