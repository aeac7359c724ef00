import {INVITE_LIFETIME_DAYS} from '../../../domain/api/organizations';
import type {Language} from '../../../domain/languages';
import type {Mail} from './mailer';

interface InviteDetails {
  email: string;
  code: string;
  inviterName: string;
  organizationName: string;
}

type Template = (details: InviteDetails) => {
  subject: string;
  paragraphs: string[];
};

const TEMPLATES: Record<Language, Template> = {
  en: ({email, code, inviterName, organizationName}) => ({
    subject: `Join ${organizationName} on Guiara`,
    paragraphs: [
      `You have been invited by ${inviterName} to join ${organizationName} on Guiara.`,
      `Code: ${code}`,
      `Open the Guiara app, sign in with the Google account ${email} and choose “Join with a code”.`,
      `The code works once, for ${INVITE_LIFETIME_DAYS} days. If you did not expect this invite, you can ignore it.`,
    ],
  }),
  'pt-BR': ({email, code, inviterName, organizationName}) => ({
    subject: `Participe de ${organizationName} no Guiara`,
    paragraphs: [
      `Você recebeu um convite de ${inviterName} para participar de ${organizationName} no Guiara.`,
      `Código: ${code}`,
      `Abra o app Guiara, entre com a conta Google ${email} e escolha “Entrar com um código”.`,
      `O código vale uma vez, por ${INVITE_LIFETIME_DAYS} dias. Se você não esperava este convite, pode ignorá-lo.`,
    ],
  }),
};

/** Prevents a line break in a name from adding a line to the mail. */
const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ');

export const createInviteMail = (
  language: Language,
  details: InviteDetails,
): Mail => {
  const {subject, paragraphs} = TEMPLATES[language](details);
  return {
    to: details.email,
    subject: collapseWhitespace(subject),
    text: paragraphs.map(collapseWhitespace).join('\n\n'),
  };
};
