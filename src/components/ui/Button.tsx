import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { TARGET, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text, useTheme, type SurfaceProps } from './restyle';

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onFill' },
  secondary: { fill: 'card', edge: 'outline', ink: 'text' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onFill' },
  quiet: { fill: 'transparent', edge: 'transparent', ink: 'accent' },
  quietDanger: { fill: 'transparent', edge: 'transparent', ink: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends SurfaceProps, Pick<PressProps, 'isInstant'> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  disabled,
  busy,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = KINDS[kind];
  const { colors } = useTheme();
  return (
    <Press
      role="button"
      label={label}
      disabled={disabled || busy}
      variant="control"
      backgroundColor={fill}
      borderColor={edge}
      minHeight={fill === 'transparent' ? TARGET : 48}
      paddingHorizontal="m"
      paddingVertical="xs"
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Press>
  );
}
