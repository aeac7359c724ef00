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
  },
};
