import castArray from 'lodash/castArray';
import type { ReactElement } from 'react';
import { TARGET, type Tone } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press } from './Press';
import { Box, Surface, Text, type SurfaceProps } from './restyle';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  them: 'information-circle-outline',
  flag: 'warning-outline',
  danger: 'alert-circle-outline',
};

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps extends SurfaceProps {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: NoticeAction | NoticeAction[];
}

export function Notice({
  tone,
  message,
  detail,
  icon = ICONS[tone],
  action,
  ...surface
}: NoticeProps): ReactElement {
  return (
    <Surface
      variant="card"
      role={tone === 'danger' ? 'alert' : undefined}
      backgroundColor={`${tone}Tint`}
      borderColor={tone}
      flexDirection="row"
      alignItems="center"
      gap="s"
      marginTop="l"
      paddingLeft="m"
      paddingRight={action ? 'none' : 'm'}
      {...surface}
    >
      <Icon name={icon} color={tone} />
      <Box flex={1} paddingVertical="m">
        <Text variant="captionStrong">{message}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Box>
      {action && (
        <Box>
          {castArray(action).map(({ label, onPress }) => (
            <Press
              key={label}
              role="button"
              label={label}
              onPress={onPress}
              minHeight={TARGET}
              minWidth={TARGET}
              paddingHorizontal="m"
              justifyContent="center"
            >
              <Text variant="captionStrong" color={tone} textDecorationLine="underline">
                {label}
              </Text>
            </Press>
          ))}
        </Box>
      )}
    </Surface>
  );
}
