import type { ReactElement } from 'react';
import { SessionForm } from '../../components/attendance/SessionForm';
import { EmptyState, Screen } from '../../components/ui';
import { useAttendanceCommands } from '../../hooks/useAttendance';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { AttendanceGate } from './AttendanceGate';

export function EditSessionScreen({ navigation, route }: ScreenProps<'EditSession'>): ReactElement {
  const { teamId, sessionId } = route.params;
  const { updateSession, deleteSession } = useAttendanceCommands(teamId);
  const title = t('attendance.form.editTitle');
  return (
    <AttendanceGate teamId={teamId} needs="editor">
      {(sessions, { players }) => {
        const found = sessions.find(({ session }) => session.id === sessionId);
        return found ? (
          <SessionForm
            title={title}
            players={players}
            initial={{ ...found.session, marks: found.marks }}
            onSubmit={(_, changes) => {
              updateSession(sessionId, changes);
              navigation.goBack();
            }}
            onDelete={() => {
              navigation.goBack();
              deleteSession(sessionId);
            }}
          />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="help-circle-outline"
              title={t('attendance.missing.title')}
              message={t('attendance.missing.message')}
            />
          </Screen>
        );
      }}
    </AttendanceGate>
  );
}
