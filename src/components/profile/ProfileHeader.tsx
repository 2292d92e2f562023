import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { playerDetails } from '../roster/playerDetails';
import { Avatar, Box, joinDetails, Text } from '../ui';

interface ProfileHeaderProps {
  player: Player;
  isMixed: boolean;
}

export function ProfileHeader({ player, isMixed }: ProfileHeaderProps): ReactElement {
  const { name, number, active } = player;
  const details = joinDetails([
    t('profile.number', { number }),
    ...playerDetails(player, isMixed),
    !active && t('profile.archived'),
  ]);
  return (
    <Box alignItems="center" paddingTop="l">
      <Avatar name={name} large />
      <Text variant="title" role="heading" aria-level={2} textAlign="center" marginTop="s">
        {name}
      </Text>
      <Text variant="caption" textAlign="center">
        {details}
      </Text>
    </Box>
  );
}
