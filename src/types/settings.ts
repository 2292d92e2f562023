import { z } from 'zod';
import { gameToField } from './records';

export const THEME_NAMES = ['sunlight', 'standard', 'dark'] as const;

export const settingsSchema = z.object({
  autoUpload: z.boolean(),
  theme: z.enum(THEME_NAMES),
  haptics: z.boolean(),
  defaultGameTo: gameToField,
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = {
  autoUpload: true,
  theme: 'standard',
  haptics: true,
  defaultGameTo: 15,
};
