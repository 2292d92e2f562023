import type { ReactElement } from 'react';
import { TARGET, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';

interface IconButtonProps extends Pick<PressProps, 'isInstant'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, color, ...press }: IconButtonProps): ReactElement {
  return (
    <Press
      role="button"
      feedback="fill"
      width={TARGET}
      height={TARGET}
      borderRadius="pill"
      alignItems="center"
      justifyContent="center"
      {...press}
    >
      <Icon name={icon} size={24} color={color} />
    </Press>
  );
}
