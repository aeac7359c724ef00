export const organizationErrors = {
  not_member: 'Você não é membro desta organização.',
};
