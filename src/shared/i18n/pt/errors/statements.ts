export const statementErrors = {
  file_already_applied:
    'Este arquivo já foi aplicado a este convênio, como {{fileName}}.',
  batch_not_preview: 'Este demonstrativo já foi aplicado ou descartado.',
  batch_not_run: 'Confira o demonstrativo antes de aplicar.',
  batch_changed:
    'Algumas guias mudaram desde a conferência. Nada foi aplicado. Revise o novo resultado.',
  file_too_large: 'O arquivo tem mais de 5 MB. Divida-o e confira cada parte.',
  too_many_lines:
    'O arquivo tem mais de 10.000 linhas. Divida-o e confira cada parte.',
  file_empty:
    'O arquivo está vazio ou não tem linhas. Exporte o demonstrativo de novo.',
  wrong_encoding:
    'O texto do arquivo não está na codificação {{encoding}}. Escolha outra codificação.',
  column_not_found: 'Coluna {{column}} não encontrada',
  unreadable_amount:
    'Não foi possível ler “{{text}}” como valor na linha {{row}}, coluna {{column}}.',
  ambiguous_decimal_mark:
    'O arquivo não indica se “{{text}}” tem casas decimais. Escolha o separador decimal.',
};
