import type { ReactElement } from 'react';
import { TARGET, type ColorName } from '../../config/theme';
import type { MarkStatus } from '../../engine/attendance';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import { MARK_STATUSES, type Player } from '../../types/records';
import { Icon, JerseyNumber, Press, Row, Surface, type IconName } from '../ui';

const LOOKS: Record<MarkStatus, { icon: IconName; fill: ColorName }> = {
  present: { icon: 'checkmark', fill: 'accent' },
  late: { icon: 'time-outline', fill: 'textSoft' },
  absent: { icon: 'close', fill: 'text' },
};

interface MarkRowProps {
  player: Player;
  status: MarkStatus | undefined;
  onPick: (status: MarkStatus) => void;
}

export function MarkRow({ player, status, onPick }: MarkRowProps): ReactElement {
  const toggle = (
    <Surface
      variant="track"
      role="radiogroup"
      aria-label={playerLabel(player)}
      flexDirection="row"
      overflow="hidden"
    >
      {MARK_STATUSES.map((option) => {
        const selected = option === status;
        return (
          <Press
            key={option}
            role="radio"
            label={`${player.name}, ${t(`attendance.status.${option}`)}`}
            selected={selected}
            onPress={() => onPick(option)}
            width={TARGET}
            height={TARGET}
            alignItems="center"
            justifyContent="center"
            borderRadius="l"
            borderWidth={3}
            borderColor="muted"
            backgroundColor={selected ? LOOKS[option].fill : 'transparent'}
          >
            <Icon name={LOOKS[option].icon} color={selected ? 'onFill' : 'textSoft'} />
          </Press>
        );
      })}
    </Surface>
  );
  return (
    <Row
      title={player.name}
      details={[t(`attendance.status.${status ?? 'none'}`)]}
      leading={<JerseyNumber number={player.number} />}
      trailing={toggle}
    />
  );
}
