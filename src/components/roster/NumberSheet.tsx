import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Chip, ChipGroup, Sheet, Text } from '../ui';

interface NumberSheetProps {
  player: Player;
  numbers: readonly number[];
  onPick: (number: number) => void;
  onClose: () => void;
}

/** Asks which free number a restored player takes. */
export function NumberSheet({ player, numbers, onPick, onClose }: NumberSheetProps): ReactElement {
  return (
    <Sheet title={t('roster.renumber.title')} onClose={onClose}>
      <Text color="textSoft" marginBottom="l">
        {numbers.length === 0
          ? t('roster.renumber.full')
          : t('roster.renumber.message', { name: player.name, number: player.number })}
      </Text>
      <ChipGroup label={t('roster.field.number')}>
        {numbers.map((number) => (
          <Chip key={number} label={String(number)} minWidth={50} onPress={() => onPick(number)} />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
