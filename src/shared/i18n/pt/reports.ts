import type {reports as english} from '../en/reports';

export const reports: typeof english = {
  reports: {
    groupings: {
      agreement: 'Convênio',
      procedure: 'Procedimento',
      doctor: 'Médico',
    },
    rowCounts: {
      agreement_one: '{{count, number}} convênio',
      agreement_other: '{{count, number}} convênios',
      procedure_one: '{{count, number}} procedimento',
      procedure_other: '{{count, number}} procedimentos',
      doctor_one: '{{count, number}} médico',
      doctor_other: '{{count, number}} médicos',
    },
    bases: {
      billed: 'Enviado no período',
      received: 'Pago no período',
      rejected: 'Do que foi faturado',
    },
    sortTitle: 'Ordenar por',
    sortedBy: 'Ordem: {{key}}',
    sortAscending: 'Ordem crescente',
    sortDescending: 'Ordem decrescente',
    sortKeys: {
      billed: 'Faturado',
      received: 'Recebido',
      rejected: 'Glosado',
      rejectionRate: 'Taxa de glosa',
      name: 'Nome',
    },
    export: 'Exportar',
    fileTitle: 'Relatório por {{grouping}} {{company}} {{from}} a {{to}}',
    code: 'Código',
    rateColumn: 'Taxa de glosa (%)',
    emptyTitle: 'Nada neste período',
    emptyMessage:
      'Nenhuma guia foi enviada e nenhum pagamento entrou. Escolha outro período.',
  },
};
