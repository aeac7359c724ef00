export const organizationErrors = {
  not_member: 'Você não é membro desta organização.',
  not_owner: 'Só um proprietário da organização pode fazer isso.',
  last_owner:
    'A organização precisa de um proprietário. Antes, torne outro membro proprietário.',
  sole_owner:
    'Você é o único proprietário de {{name}}. Antes, transfira ou exclua a organização.',
  already_member: 'Esta pessoa já é membro.',
  currency_fixed: 'A moeda não pode mudar depois da primeira guia.',
  name_mismatch: 'Este não é o nome da organização.',
  invalid_email: 'Informe um e-mail válido.',
  invite_unknown: 'Este código não é válido. Confira com o e-mail.',
  invite_wrong_address:
    'Este código foi enviado para outro endereço. Entre com a conta Google que o recebeu.',
  invite_used: 'Este código já foi usado. Peça um novo convite.',
  invite_revoked:
    'Este convite foi revogado ou substituído. Use o e-mail mais recente ou peça um novo convite.',
  invite_expired: 'Este código expirou. Peça um novo convite.',
  mail_failed:
    'Não foi possível enviar o convite. Confira o endereço e tente de novo.',
};
