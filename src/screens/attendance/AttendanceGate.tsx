import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';
import type { MarkedSession } from '../../engine/attendance';
import { useAttendance } from '../../hooks/useAttendance';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { Loaded, TeamGate } from '../shared/gates';

interface AttendanceGateProps {
  teamId: string;
  needs?: 'editor';
  children: (sessions: readonly MarkedSession[], view: TeamView) => ReactElement;
}

export function AttendanceGate({ teamId, needs, children }: AttendanceGateProps): ReactElement {
  const attendance = useAttendance(teamId);
  return (
    <TeamGate teamId={teamId} needs={needs}>
      {(view) => {
        const content = <Loaded loadable={attendance}>{(sessions) => children(sessions, view)}</Loaded>;
        return attendance.state === 'ready' ? (
          content
        ) : (
          <Screen title={t('attendance.title')}>{content}</Screen>
        );
      }}
    </TeamGate>
  );
}
