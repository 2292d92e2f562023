import type { AttendanceCounts } from '../../engine/attendance';
import { t } from '../../i18n';

export function countsDetails({ attended, late, marked }: AttendanceCounts): (string | false)[] {
  if (marked === 0) return [t('attendance.status.none')];
  return [
    t('attendance.attended', { attended, marked }),
    late > 0 && t('attendance.count.late', { count: late }),
  ];
}

export function rateText({ attended, marked }: AttendanceCounts): string {
  return marked === 0 ? t('common.none') : `${Math.round((100 * attended) / marked)}%`;
}
