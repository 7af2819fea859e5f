export const deviceWords = {
  unsavedForm: {
    restored: 'What you had typed is back. It is not saved yet.',
    birthChanged:
      'Your half-filled form was not kept, because that birth has changed since. Check the baby’s card.',
    changedMeanwhile: (fields: string) => `Changed meanwhile, so shown as saved: ${fields}.`,
  },
  damagedKey: {
    title: 'Your sign-in cannot be read',
    message:
      'Try again first. If that does not help, sign in again, which needs a signal. Unsent entries stay on this phone. Do not clear the app’s data.',
    signIn: 'Sign in again',
    confirmTitle: 'Sign in again?',
    confirmMessage:
      'Everyone on this phone will need a new code by e-mail, and a new PIN. Until then, no reminder rings. Unsent entries are sent once a member of their facility has signed in.',
  },
  announcements: { newWarning: 'New warning' },
};
