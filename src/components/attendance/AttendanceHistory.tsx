import { useState, type ReactElement } from 'react';
import { attendanceHistory, type MarkedSession, type PlayerAttendance } from '../../engine/attendance';
import { t } from '../../i18n';
import { SESSION_TYPES, type Player, type Session } from '../../types/records';
import { Box, CardList, Chip, ChipGroup, EmptyState, joinDetails, Section, SegmentedControl } from '../ui';
import { PlayerRateRow } from './PlayerRateRow';
import { SessionRow } from './SessionRow';

interface AttendanceHistoryProps {
  sessions: readonly MarkedSession[];
  players: readonly Player[];
  onOpenPlayer: (playerId: string) => void;
  onEditSession?: (sessionId: string) => void;
}

export function AttendanceHistory({
  sessions,
  players,
  onOpenPlayer,
  onEditSession,
}: AttendanceHistoryProps): ReactElement {
  const [isByPlayer, setByPlayer] = useState(true);
  const [type, setType] = useState<Session['type'] | null>(null);
  const shown = sessions.filter(({ session }) => type === null || session.type === type);

  const header = (
    <>
      <Box marginTop="l" gap="m">
        <SegmentedControl
          label={t('attendance.lists.label')}
          options={[
            { value: true, label: t('attendance.lists.players') },
            { value: false, label: t('attendance.lists.sessions') },
          ]}
          value={isByPlayer}
          onChange={setByPlayer}
        />
        <ChipGroup role="radiogroup" label={t('attendance.form.type')}>
          {[null, ...SESSION_TYPES].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(option ? `attendance.types.${option}` : 'attendance.allTypes')}
              selected={option === type}
              onPress={() => setType(option)}
              flexGrow={1}
            />
          ))}
        </ChipGroup>
      </Box>
      <Section
        label={joinDetails([t('attendance.sessions', { count: shown.length }), t('stats.filter.season.all')])}
      />
    </>
  );

  return (
    <CardList<PlayerAttendance | MarkedSession>
      items={isByPlayer ? attendanceHistory(shown, players) : shown}
      keyOf={(item) => ('player' in item ? item.player.id : item.session.id)}
      header={header}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('attendance.empty.title')}
          message={t('attendance.empty.ofType')}
        />
      }
      renderRow={(item) =>
        'player' in item ? (
          <PlayerRateRow {...item} onOpen={onOpenPlayer} />
        ) : (
          <SessionRow {...item} onEdit={onEditSession} />
        )
      }
    />
  );
}
