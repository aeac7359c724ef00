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
    unsyncedMessage_one:
      '{{count, number}} rascunho ou nota ainda não sincronizou. Ao sair, esse registro se perde e os dados dos pacientes saem deste aparelho.',
    unsyncedMessage_other:
      '{{count, number}} rascunhos e notas ainda não sincronizaram. Ao sair, esses registros se perdem e os dados dos pacientes saem deste aparelho.',
  },
};
