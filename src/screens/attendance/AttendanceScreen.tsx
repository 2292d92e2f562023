import type { ReactElement } from 'react';
import { AttendanceHistory } from '../../components/attendance/AttendanceHistory';
import { Button, EmptyState, Screen } from '../../components/ui';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import { AttendanceGate } from './AttendanceGate';

export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>): ReactElement {
  const { teamId } = route.params;
  const handleOpenPlayer = (playerId: string): void =>
    navigation.navigate('PlayerProfile', { teamId, playerId });
  const handleEditSession = (sessionId: string): void =>
    navigation.navigate('EditSession', { teamId, sessionId });
  const newButton = (
    <Button
      icon="add"
      label={t('attendance.new')}
      onPress={() => navigation.navigate('NewSession', { teamId })}
    />
  );
  return (
    <AttendanceGate teamId={teamId}>
      {(sessions, { players, role }) => (
        <Screen
          title={t('attendance.title')}
          scroll={sessions.length === 0}
          footer={canEdit(role) && newButton}
        >
          {sessions.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t('attendance.empty.title')}
              message={t(canEdit(role) ? 'attendance.empty.editor' : 'attendance.empty.viewer')}
            />
          ) : (
            <AttendanceHistory
              sessions={sessions}
              players={players}
              onOpenPlayer={handleOpenPlayer}
              onEditSession={canEdit(role) ? handleEditSession : undefined}
            />
          )}
        </Screen>
      )}
    </AttendanceGate>
  );
}
