import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, IconButton } from '../ui';

const BESIDE_AVATAR = { position: 'absolute', top: 30, marginHorizontal: 84 } as const;

interface TurnButtonsProps {
  index: number;
  count: number;
  onTurn: (step: number) => void;
}

/** Arrows on either side of the avatar. They stay put, and keep the focus, as the pages turn. */
export function TurnButtons({ index, count, onTurn }: TurnButtonsProps): ReactElement {
  return (
    <>
      <Box right="50%" style={BESIDE_AVATAR}>
        <IconButton
          icon="arrow-back"
          label={t('profile.previous')}
          disabled={index === 0}
          onPress={() => onTurn(-1)}
        />
      </Box>
      <Box left="50%" style={BESIDE_AVATAR}>
        <IconButton
          icon="arrow-forward"
          label={t('profile.next')}
          disabled={index === count - 1}
          onPress={() => onTurn(1)}
        />
      </Box>
    </>
  );
}
