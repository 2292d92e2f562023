import type { ReactElement } from 'react';
import { countMarks, type MarkedSession } from '../../engine/attendance';
import { t } from '../../i18n';
import type { Session } from '../../types/records';
import { formatDay, fromCalendarDate } from '../../utils/dates';
import { Row, Text, type IconName } from '../ui';
import { countsDetails, rateText } from './countsText';

const ICONS: Record<Session['type'], IconName> = {
  practice: 'stopwatch-outline',
  game: 'disc-outline',
  tournament: 'trophy-outline',
};

interface SessionRowProps extends MarkedSession {
  onEdit?: (sessionId: string) => void;
}

export function SessionRow({ session, marks, onEdit }: SessionRowProps): ReactElement {
  const day = formatDay(fromCalendarDate(session.date));
  const type = t(`attendance.types.${session.type}`);
  const counts = countMarks(Object.values(marks));
  return (
    <Row
      icon={ICONS[session.type]}
      title={day}
      label={`${type}, ${day}`}
      details={[type, ...countsDetails(counts), session.note]}
      trailing={<Text variant="jersey">{rateText(counts)}</Text>}
      onPress={onEdit && (() => onEdit(session.id))}
    />
  );
}
