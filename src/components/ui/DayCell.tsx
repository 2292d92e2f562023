import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import { Press } from './Press';
import { Text } from './restyle';

interface DayCellProps {
  day: Date;
  selected: boolean;
  /** The day belongs to the month before or after the one shown. */
  isOutside: boolean;
  onPress: () => void;
}

export function DayCell({ day, selected, isOutside, onPress }: DayCellProps): ReactElement {
  return (
    <Press
      role="radio"
      label={format(day, 'EEEE, MMMM d, yyyy')}
      selected={selected}
      onPress={onPress}
      variant="control"
      flex={1}
      minHeight={TARGET}
      alignItems="center"
      justifyContent="center"
      backgroundColor={selected ? 'accent' : 'transparent'}
      borderColor={selected || isToday(day) ? 'accent' : 'transparent'}
    >
      <Text
        variant={isOutside ? 'caption' : 'strong'}
        color={selected ? 'onFill' : isOutside ? 'textSoft' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {day.getDate()}
      </Text>
    </Press>
  );
}
