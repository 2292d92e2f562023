import type { ReactElement } from 'react';
import type { PlayerAttendance } from '../../engine/attendance';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import { JerseyNumber, Row, Text } from '../ui';
import { countsDetails, rateText } from './countsText';

interface PlayerRateRowProps extends PlayerAttendance {
  onOpen: (playerId: string) => void;
}

export function PlayerRateRow({ player, counts, onOpen }: PlayerRateRowProps): ReactElement {
  const rate = rateText(counts);
  return (
    <Row
      title={player.name}
      label={`${playerLabel(player)}, ${rate}`}
      details={[...countsDetails(counts), !player.active && t('roster.filter.inactive')]}
      leading={<JerseyNumber number={player.number} />}
      trailing={<Text variant="jersey">{rate}</Text>}
      onPress={() => onOpen(player.id)}
    />
  );
}
