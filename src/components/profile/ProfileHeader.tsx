import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { playerDetails } from '../roster/playerDetails';
import { Avatar, Box, IconButton, joinDetails, Text } from '../ui';

export interface Neighbours {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

interface ProfileHeaderProps extends Neighbours {
  player: Player;
  isMixed: boolean;
}

export function ProfileHeader({ player, isMixed, onPrevious, onNext }: ProfileHeaderProps): ReactElement {
  const { name, number, active } = player;
  const details = joinDetails([
    t('profile.number', { number }),
    ...playerDetails(player, isMixed),
    !active && t('profile.archived'),
  ]);
  return (
    <Box alignItems="center" paddingTop="l">
      <Box flexDirection="row" alignItems="center" gap="xxxl">
        <IconButton
          icon="arrow-back"
          label={t('profile.previous')}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <Avatar name={name} large />
        <IconButton
          icon="arrow-forward"
          label={t('profile.next')}
          disabled={!onNext}
          onPress={() => onNext?.()}
        />
      </Box>
      <Text variant="title" role="heading" aria-level={2} aria-live="polite" textAlign="center" marginTop="s">
        {name}
      </Text>
      <Text variant="caption" textAlign="center">
        {details}
      </Text>
    </Box>
  );
}
