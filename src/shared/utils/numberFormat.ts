import type {Language} from '../../../domain/languages';
import type {Money} from '../../../domain/money';

const COMPACT_SUFFIXES: Record<Language, string[]> = {
  en: ['', 'k', 'M', 'B'],
  'pt-BR': ['', '\u00a0mil', '\u00a0mi', '\u00a0bi'],
};

export const createNumberFormatters = (
  language: Language,
  currency: string,
) => {
  const currencyFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const amountFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });

  return {
    decimalMark: numberFormat.format(0.5).charAt(1),

    /** English puts no space after a symbol such as "R$", so one is inserted. */
    formatMoney: (money: Money) =>
      currencyFormat
        .format(Number(money))
        .replace(/^(-?[^\d\s-]{2,})(?=\d)/, '$1\u00a0'),

    /** Money without its currency symbol, for tables. */
    formatAmount: (money: Money) => amountFormat.format(Number(money)),

    formatNumber: (value: number) => numberFormat.format(value),

    /** 31204 becomes "31.2k", for chart labels. */
    formatCompact: (value: number) => {
      const suffixes = COMPACT_SUFFIXES[language];
      const digitCount = String(Math.round(value)).length;
      const exponent = Math.min(
        Math.floor((digitCount - 1) / 3),
        suffixes.length - 1,
      );
      return (
        numberFormat.format(Math.round(value) / 1000 ** exponent) +
        suffixes[exponent]
      );
    },

    formatRate: (rate: number | null) =>
      rate === null ? '—' : `${numberFormat.format(rate)}%`,
  };
};
