import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  signIn: {
    appName: 'Guiara',
    tagline: 'Saiba o que cada convênio pagou, ainda deve e glosou.',
    continueWithGoogle: 'Continuar com o Google',
    privacy: 'Só a sua organização vê os dados dos pacientes.',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Os dados dos pacientes saem deste aparelho. Os registros continuam na sua organização.',
  },
};
