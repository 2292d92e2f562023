import { useState, type ReactElement } from 'react';
import { SessionForm } from '../../components/attendance/SessionForm';
import { Button, EmptyState, Screen } from '../../components/ui';
import { everyonePresent } from '../../engine/attendance';
import { useCreateSession } from '../../hooks/useAttendance';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { toCalendarDate } from '../../utils/dates';
import { AttendanceGate } from './AttendanceGate';

export function NewSessionScreen({ navigation, route }: ScreenProps<'NewSession'>): ReactElement {
  const { teamId } = route.params;
  const createSession = useCreateSession(teamId);
  const [openedAt] = useState(Date.now);
  return (
    <AttendanceGate teamId={teamId} needs="editor">
      {(_, { players }) =>
        players.some(({ active }) => active) ? (
          <SessionForm
            title={t('attendance.new')}
            players={players}
            initial={{
              date: toCalendarDate(openedAt),
              type: 'practice',
              note: '',
              marks: everyonePresent(players),
            }}
            onSubmit={(entry) => {
              createSession(entry);
              navigation.goBack();
            }}
          />
        ) : (
          <Screen title={t('attendance.new')}>
            <EmptyState
              icon="shirt-outline"
              title={t('attendance.noPlayers.title')}
              message={t('attendance.noPlayers.message')}
            >
              <Button label={t('roster.add')} onPress={() => navigation.navigate('NewPlayer', { teamId })} />
            </EmptyState>
          </Screen>
        )
      }
    </AttendanceGate>
  );
}
