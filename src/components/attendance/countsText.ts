import { attendanceRate, type AttendanceCounts } from '../../engine/attendance';
import { percent } from '../../engine/measures';
import { t } from '../../i18n';
import { figureText, sampleText } from '../../i18n/statText';

export function countsDetails(counts: AttendanceCounts): (string | false)[] {
  return [
    sampleText(percent(attendanceRate(counts))) ?? t('attendance.status.none'),
    counts.late > 0 && t('attendance.count.late', { count: counts.late }),
  ];
}

export function rateText(counts: AttendanceCounts): string {
  return figureText(percent(attendanceRate(counts)));
}
