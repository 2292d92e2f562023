export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { sunlight: 'Sunlight', standard: 'Standard', dark: 'Dark' },
  tracking: 'Tracking',
  haptics: 'Haptics',
  hapticsHint: 'Feel each play as you log it',
  gameTo: 'Default game to',
  autoUpload: 'Auto-upload',
  autoUploadOn: 'Games upload as you track',
  autoUploadOff: 'You upload each new game',
  account: 'Account',
  version: 'Brickmark {{version}}',
} as const;
