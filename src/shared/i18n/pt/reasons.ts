import type {reasons as english} from '../en/reasons';

export const reasons: typeof english = {
  reasons: {
    rounding: 'Arredondamento',
    shortPayment: 'Pagamento a menor',
    code: 'Código {{code}}',
    none: 'Motivo não informado',
  },
};
