import { ThemeProvider } from '@shopify/restyle';
import type { ReactElement } from 'react';
import { THEMES } from '../../config/theme';
import { t } from '../../i18n';
import { THEME_NAMES, type ThemeName } from '../../types/settings';
import { Box, Icon, Press, Surface, Text, type IconName } from '../ui';

const ICONS: Record<ThemeName, IconName> = {
  sunlight: 'sunny',
  standard: 'partly-sunny-outline',
  dark: 'moon-outline',
};

interface SwatchProps {
  name: ThemeName;
  selected: boolean;
}

/** Drawn in the theme that it names, whichever one is in use. */
function Swatch({ name, selected }: SwatchProps): ReactElement {
  return (
    <ThemeProvider theme={THEMES[name]}>
      <Surface
        variant="card"
        backgroundColor="page"
        flexGrow={1}
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingVertical="m"
      >
        <Icon name={ICONS[name]} size={24} color="accent" />
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t(`settings.themes.${name}`)}
        </Text>
        {selected && (
          <Box position="absolute" top={0} right={0} padding="xs">
            <Icon name="checkmark-circle" size={18} color="accent" />
          </Box>
        )}
      </Surface>
    </ThemeProvider>
  );
}

interface ThemePickerProps {
  value: ThemeName;
  onChange: (theme: ThemeName) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  return (
    <Box role="radiogroup" aria-label={t('settings.theme')} flexDirection="row" gap="xs">
      {THEME_NAMES.map((name) => (
        <Press
          key={name}
          role="radio"
          label={t(`settings.themes.${name}`)}
          selected={name === value}
          onPress={() => onChange(name)}
          flex={1}
          borderRadius="l"
          borderWidth={3}
          borderColor={name === value ? 'accent' : 'transparent'}
        >
          <Swatch name={name} selected={name === value} />
        </Press>
      ))}
    </Box>
  );
}
