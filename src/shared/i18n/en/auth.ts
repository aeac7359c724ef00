export const auth = {
  signIn: {
    appName: 'Guiara',
    tagline: 'Know what every payer has paid, still owes and refused.',
    continueWithGoogle: 'Continue with Google',
    privacy: 'Patient data is visible only to your organization.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Patient data is removed from this device. Your organization keeps its records.',
    unsyncedMessage_one:
      '{{count, number}} draft or note has not synced. Signing out deletes it for good, with all patient data on this device.',
    unsyncedMessage_other:
      '{{count, number}} drafts and notes have not synced. Signing out deletes them for good, with all patient data on this device.',
  },
};
