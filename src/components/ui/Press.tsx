import { useRestyle } from '@shopify/restyle';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewStyle } from 'react-native';
import { pressOnLift } from './pressOnLift';
import { surfaceStyler, useTheme, type SurfaceProps } from './restyle';

export type PressRole = 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';

export interface PressProps extends SurfaceProps {
  role: PressRole;
  /** What a screen reader says. */
  label: string;
  /** What it says after that. On a phone the label stands for all the text inside. */
  hint?: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** A row fills while pressed; anything with a fill of its own dims. */
  feedback?: 'dim' | 'fill';
  /** Stays at full contrast when disabled, because its text labels something else too. */
  staysLegible?: boolean;
  /** See `pressOnLift`. */
  isInstant?: boolean;
  testID?: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 }, disabled: { opacity: 0.35 } });

function selectionProps(
  role: PressRole,
  selected: boolean | undefined,
): PressableProps & { 'aria-pressed'?: boolean } {
  if (role === 'tab') return { 'aria-selected': selected };
  if (role === 'button' || role === 'link')
    return { 'aria-pressed': selected, accessibilityState: { selected } };
  return { 'aria-checked': selected ?? false };
}

/** The one thing that can be tapped. */
export function Press({
  role,
  label,
  onPress,
  selected,
  disabled = false,
  feedback = 'dim',
  staysLegible = false,
  isInstant = false,
  hint,
  testID,
  children,
  ...surface
}: PressProps): ReactElement {
  const { style } = useRestyle(surfaceStyler, surface as object) as { style?: ViewStyle };
  const { colors } = useTheme();
  const pressedStyle = feedback === 'fill' ? { backgroundColor: colors.pressed } : styles.dimmed;
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && !staysLegible && styles.disabled]}
      {...selectionProps(role, selected)}
      {...(isInstant && !disabled && pressOnLift(onPress))}
    >
      {children}
    </Pressable>
  );
}
