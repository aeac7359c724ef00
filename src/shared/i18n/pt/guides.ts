import type {guides as english} from '../en/guides';

export const guides: typeof english = {
  guides: {
    one: 'Guia',
    numbered: 'Guia {{number}}',
    add: 'Nova guia',
    emptyTitle: 'Nenhuma guia ainda',
    emptyMessage:
      'Cadastre as guias que você envia aos convênios e acompanhe cada uma até o pagamento.',
    noMatchesTitle: 'Nenhuma guia encontrada',
    noMatchesMessage: 'Tente outra busca ou limpe um filtro.',
    searchPlaceholder: 'Paciente, guia ou médico',
    status: 'Situação',
    allStatuses: 'Todas as situações',
    daysLate_one: '{{count, number}} dia de atraso',
    daysLate_other: '{{count, number}} dias de atraso',
    rejectionUnsettled: 'Glosa pendente',
    items: 'Itens',
    submit: 'Enviar',
    submitted: 'Guia enviada',
    submittedOnHint: 'O prazo de pagamento conta a partir deste dia.',
    fields: {
      number: 'Número da guia',
      payerNumber: 'Número na operadora',
      serviceDate: 'Data do atendimento',
      submittedOn: 'Data de envio',
      patientName: 'Nome do paciente',
      patientCard: 'Número da carteira',
      procedureCode: 'Código do procedimento',
      description: 'Descrição',
      quantity: 'Quantidade',
      unitPrice: 'Valor unitário',
    },
  },
};
