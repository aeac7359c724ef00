/** Returns the latest mail that the SMTP server received for `email`. */
export const findMail = (server, email) =>
  server.mails.findLast(mail => mail.to === email);

export const readInviteCode = (server, email) =>
  /^(?:Code|Código): (\w+)$/m.exec(findMail(server, email).text)[1];

/** Signs a new user in and invites them to the clinic. */
export const inviteUser = async (server, clinic, fields = {}) => {
  const user = await server.signIn({name: 'Caio Ribeiro'});
  const {email} = user.session.user;
  const invite = await clinic.api.post('/invites', {
    email,
    role: 'staff',
    ...fields,
  });
  return {user, email, invite, code: readInviteCode(server, email)};
};

/** Adds a new user to the clinic through an invite, and returns their client. */
export const joinClinic = async (server, clinic, role = 'staff') => {
  const {user, code} = await inviteUser(server, clinic, {role});
  await user.post('/invites/accept', {code});
  return user.selectOrganization(clinic.organization.id);
};

export const getMemberPath = client => `/members/${client.session.user.id}`;
