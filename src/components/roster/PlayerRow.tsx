import { useRef, type ReactElement } from 'react';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Box, IconButton, JerseyNumber, Row } from '../ui';
import { playerDetails } from './playerDetails';
import { SwipeToArchive } from './SwipeToArchive';

interface PlayerRowProps {
  player: Player;
  isMixed: boolean;
  isEditable: boolean;
  hasSharedNumber: boolean;
  onOpen: (player: Player) => void;
  onOptions: (player: Player) => void;
  onArchive: (player: Player) => void;
}

export function PlayerRow({
  player,
  isMixed,
  isEditable,
  hasSharedNumber,
  onOpen,
  onOptions,
  onArchive,
}: PlayerRowProps): ReactElement {
  // In a browser, a drag with the mouse ends in a click on whatever was dragged.
  const isDragged = useRef(false);
  const handleDragChange = (value: boolean): void => {
    isDragged.current = value;
  };
  const handleTap = (action: (player: Player) => void): void => {
    if (!isDragged.current) action(player);
  };

  const row = (
    <Row
      title={player.name}
      label={playerLabel(player)}
      details={[hasSharedNumber && t('roster.sharedNumber'), ...playerDetails(player, isMixed)]}
      leading={<JerseyNumber number={player.number} color={hasSharedNumber ? 'flag' : undefined} />}
      chevron={!isEditable}
      onPress={() => handleTap(onOpen)}
    />
  );
  if (!isEditable) return row;

  const withOptions = (
    <Box flexDirection="row" alignItems="center" paddingRight="xs" backgroundColor="card">
      <Box flex={1}>{row}</Box>
      <IconButton
        icon="ellipsis-horizontal"
        color="textSoft"
        label={t('roster.options', { name: player.name })}
        onPress={() => handleTap(onOptions)}
      />
    </Box>
  );
  if (!player.active) return withOptions;
  return (
    <SwipeToArchive onArchive={() => onArchive(player)} onDragChange={handleDragChange}>
      {withOptions}
    </SwipeToArchive>
  );
}
