import type {organizations as english} from '../en/organizations';

export const organizations: typeof english = {
  organizations: {
    create: 'Criar organização',
    choose: 'Organizações',
    switch: 'Trocar de organização',
    current: 'Atual',
    name: 'Nome da organização',
    introduction:
      'Seu consultório, clínica ou empresa de faturamento. As guias e os números ficam visíveis só para quem você convidar.',
    roles: {
      owner: 'Proprietário',
      staff: 'Equipe',
    },
  },
};
