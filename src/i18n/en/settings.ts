export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { sunlight: 'Sunlight', standard: 'Standard', dark: 'Dark' },
  tracking: 'Tracking',
  haptics: 'Haptics',
  hapticsHint: 'Feel each play as you log it',
  gameTo: 'Default game to',
  autoUpload: 'Auto-upload',
  autoUploadOn: 'New games upload as you track them',
  autoUploadOff: 'New games stay here until you upload them',
  account: 'Account',
} as const;
