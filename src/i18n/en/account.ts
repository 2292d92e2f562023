export const account = {
  unsent: {
    games_one: '{{count}} game has not been fully uploaded.',
    games_other: '{{count}} games have not been fully uploaded.',
    other: 'Some of your changes have not been uploaded.',
    both_one: '{{count}} game and other changes have not been fully uploaded.',
    both_other: '{{count}} games and other changes have not been fully uploaded.',
  },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    message: 'All your work is uploaded. You will need a connection to sign in again.',
    unsent: '{{unsent}} That work stays on this device, and no other has it, until you sign in here again.',
  },
  delete: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    effects:
      'Your account, your memberships and your data on this device are deleted. What you uploaded to other people’s teams stays with them.',
    unsent: '{{unsent}} That work is deleted too.',
    teams: 'Teams you own',
    teamsIntro:
      'These are deleted for every member, with all their players, games and attendance. To keep a team, first hand it over from its Members screen.',
    typeName: 'Type “{{name}}”',
    submit: 'Delete my account',
    lastTitle: 'Delete your account?',
    lastMessage: '{{email}} will be deleted for good.',
    done: 'Your account was deleted.',
  },
  verify: {
    title: 'Confirm that it is you',
    message: 'Deleting an account needs a fresh sign-in as {{email}}. Nothing has been deleted yet.',
    done: 'Confirmed. You can delete your account now.',
  },
} as const;
