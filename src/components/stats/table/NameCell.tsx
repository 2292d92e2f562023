import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import { playerLabel } from '../../../i18n/playText';
import type { Player } from '../../../types/records';
import { JerseyNumber, Press, Surface, Text } from '../../ui';
import { MAX_FONT_SCALE, ROW_HEIGHT } from './tableStyles';

const layout = {
  variant: 'ruleAbove',
  height: ROW_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 's',
  paddingHorizontal: 'xs',
} as const;

interface NameCellProps {
  player: Player | undefined;
  onOpen: (playerId: string) => void;
}

export function NameCell({ player, onOpen }: NameCellProps): ReactElement {
  const content = (
    <>
      <JerseyNumber number={player?.number} />
      <Text variant="captionStrong" flex={1} numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {player?.name ?? t('common.unknownPlayer')}
      </Text>
    </>
  );
  if (!player) return <Surface {...layout}>{content}</Surface>;
  return (
    <Press
      role="button"
      label={playerLabel(player)}
      onPress={() => onOpen(player.id)}
      feedback="fill"
      {...layout}
    >
      {content}
    </Press>
  );
}
