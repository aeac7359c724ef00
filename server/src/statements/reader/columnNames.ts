import {normalizeText} from '../../../../domain/text';

/** Splits a column name into lowercase words without accents: "VlrGlosa_Total" becomes "vlr glosa total". */
export const toWords = (columnName: string): string =>
  normalizeText(columnName.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^a-z0-9%]+/g, ' ')
    .trim();

/** What Portuguese and English column names say. Each pattern applies to the result of toWords. */
export const NAME_PATTERNS = {
  guide:
    /guia|guide|claim|\bdoc|invoice|\bconta\b|senha|autorizacao|authorization/,
  ownGuide: /prest|provider|original/,
  paid: /pag[oa]|\bpa?gto|paid|payment|liberad|recebid|received|credit|aprovad|approved|reembols|reimburs|repass/,
  net: /liquido|\bnet\b/,
  rejected:
    /glos|reject|rejeit|denied|denial|negad|recusad|disallow|nao pago|unpaid|not paid/,
  billed:
    /informad|apresentad|cobrad|faturad|billed|charge|claimed|submitted|\bunit/,
  amount: /valor|\bvlr?\b|amount|\bamt\b|value|total/,
  tax: /impost|tribut|\b(ir|irrf|iss|inss|pis|cofins|csll|tax|taxes)\b|retid|retenc|withh/,
  deduction: /descont|discount|copa|franquia|deductible|\btaxa\b/,
  attribute:
    /\b(lote|batch|ordem|order|ref|referencia|reference|protocolo|ano|year|mes|month|competencia|forma|method|tipo|type|status|situacao|banco|bank)\b/,
  count: /\bqt|quant|\bseq|%|percent/,
  code: /\bcod|\bcd\b|\bn[or]?\b|\bnum|\bid\b/,
  date: /\bdat[ae]\b|\bdt\b/,
  reason: /motivo|justific|reason|\bcarc\b/,
  remark: /\bobs|remark|ocorrencia|mensagem|critica/,
  procedure: /\bproc\b|proced|tuss|\bcpt\b|hcpcs|cbhpm|servic|evento/,
  patient:
    /benefici|paciente|patient|segurado|usuario|associado|member|^nome$|^name$/,
};
