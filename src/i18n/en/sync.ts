export const sync = {
  state: { local: 'On this device', uploading: 'Uploading', synced: 'Synced', failed: 'Upload failed' },
  failure: {
    unreachable: 'The server could not be reached. Your work is safe on this device.',
    rejected: 'The server rejected a change. It is kept on this device.',
    notEditor:
      'Some of your work is for a team that you can no longer edit. It stays on this device, and uploads if you become an editor again.',
  },
  discardTitle: 'Discard that work?',
  discardRejected: 'What the server rejected will be gone for good, and the team’s version takes its place.',
  discardBlocked:
    'It was never uploaded, so it will be gone for good. Work for teams that you can edit is kept.',
  offline: 'You are offline. Carry on: your work uploads when you reconnect.',
  expired: 'Your sign-in has ended, so nothing is syncing. Your work is safe on this device.',
  signIn: 'Sign in',
  signInTitle: 'Sign in now?',
  signInMessage:
    'It needs a signal, and your games stay closed until you are in. In the middle of a game, wait.',
  unreadable:
    'Something stored on this device could not be read and was set aside. The cloud’s copy takes its place.',
  saveFailing: 'Not saved yet: the device’s storage may be full. Keep Brickmark open while it retries.',
  first: {
    title: 'Getting your teams',
    message: 'This happens once. Afterwards everything opens without a signal.',
    offline: 'This carries on when you are back online.',
  },
} as const;
