import type {reports as english} from '../en/reports';

export const reports: typeof english = {
  reports: {
    byAgreement: 'Por convênio',
    emptyTitle: 'Nada neste período',
    emptyMessage:
      'Nenhuma guia foi enviada e nenhum pagamento entrou. Escolha outro período.',
  },
};
