import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function AttendanceScreen(): ReactElement {
  return <Screen title="Attendance">{null}</Screen>;
}
