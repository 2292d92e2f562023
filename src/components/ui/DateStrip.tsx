import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { fromCalendarDate, toCalendarDate } from '../../utils/dates';
import { DayCell } from './DayCell';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Press } from './Press';
import { Box, Surface, Text } from './restyle';

interface DateStripProps {
  label: string;
  /** A calendar date: yyyy-MM-dd. */
  value: string;
  onChange: (value: string) => void;
}

function daysFrom(weekStart: Date): Date[] {
  return Array.from({ length: 7 }, (_, at) => addDays(weekStart, at));
}

/** Picks a day from a week, which opens into the month. */
export function DateStrip({ label, value, onChange }: DateStripProps): ReactElement {
  const [shown, setShown] = useState(() => fromCalendarDate(value));
  const [isMonth, setMonth] = useState(false);
  const span = isMonth ? 'month' : 'week';
  const weeks = isMonth
    ? eachWeekOfInterval({ start: startOfMonth(shown), end: endOfMonth(shown) })
    : [startOfWeek(shown)];

  const handleStep = (step: number): void =>
    setShown(isMonth ? addMonths(shown, step) : addDays(shown, 7 * step));
  const handlePick = (day: Date): void => {
    setShown(day);
    setMonth(false);
    onChange(toCalendarDate(day));
  };

  return (
    <Surface variant="card" padding="xs">
      <Box flexDirection="row" alignItems="center">
        <IconButton icon="chevron-back" label={t(`common.previous.${span}`)} onPress={() => handleStep(-1)} />
        <Press
          role="button"
          label={t('common.showMonth')}
          selected={isMonth}
          onPress={() => setMonth(!isMonth)}
          flex={1}
          minHeight={TARGET}
          flexDirection="row"
          alignItems="center"
          justifyContent="center"
          gap="xs"
        >
          <Text variant="strong">{format(shown, 'MMMM yyyy')}</Text>
          <Icon name={isMonth ? 'chevron-up' : 'chevron-down'} size={16} color="textSoft" />
        </Press>
        <IconButton icon="chevron-forward" label={t(`common.next.${span}`)} onPress={() => handleStep(1)} />
      </Box>
      <Box flexDirection="row" marginBottom="xs" aria-hidden>
        {daysFrom(startOfWeek(shown)).map((day) => (
          <Text key={day.getDay()} variant="small" flex={1} textAlign="center" maxFontSizeMultiplier={1.4}>
            {format(day, 'EEE')}
          </Text>
        ))}
      </Box>
      <Box role="radiogroup" aria-label={label}>
        {weeks.map((week) => (
          <Box key={week.getTime()} flexDirection="row">
            {daysFrom(week).map((day) => (
              <DayCell
                key={day.getDay()}
                day={day}
                selected={toCalendarDate(day) === value}
                isOutside={isMonth && day.getMonth() !== shown.getMonth()}
                onPress={() => handlePick(day)}
              />
            ))}
          </Box>
        ))}
      </Box>
    </Surface>
  );
}
