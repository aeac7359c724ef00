import type {entries as english} from '../en/entries';

export const entries: typeof english = {
  entries: {
    payments: 'Pagamentos',
    rejections: 'Glosas',
    paidOn: 'Pago em {{date}}',
    noPayments: 'Nenhum pagamento encontrado',
    noRejections: 'Nenhuma glosa encontrada',
    emptyMessage: 'Escolha outras datas ou limpe um filtro.',
    reason: 'Motivo',
    allReasons: 'Todos os motivos',
    daysLeft_one: 'Resta {{count, number}} dia',
    daysLeft_other: 'Restam {{count, number}} dias',
    lastDay: 'Último dia',
    deadlineMissed: 'Prazo vencido',
    states: {
      pending: 'A recorrer',
      disputed: 'Em recurso',
      won: 'Ganho',
      partial: 'Ganho em parte',
      lost: 'Perdido',
      accepted: 'Acatada',
      recovered: 'Recuperada',
      voided: 'Anulada',
    },
  },
};
