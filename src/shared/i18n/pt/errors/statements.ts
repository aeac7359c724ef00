export const statementErrors = {
  file_already_applied:
    'Este arquivo já foi aplicado a este convênio, como {{fileName}}.',
  batch_not_preview: 'Este demonstrativo já foi aplicado ou descartado.',
  batch_not_applied: 'Só é possível desfazer um demonstrativo aplicado.',
  batch_discarded: 'Este demonstrativo foi descartado.',
  batch_not_run: 'Confira o demonstrativo primeiro.',
  batch_changed:
    'Algumas guias mudaram desde a conferência. Nada foi aplicado. Revise o novo resultado.',
  batch_has_dispute:
    'Nada foi desfeito: uma glosa deste demonstrativo tem recurso, na guia {{number}}.',
  line_already_decided: 'Estas linhas já foram decididas.',
  decision_not_applicable:
    'Esta ação não se aplica a estas linhas como estão agora.',
  file_too_large: 'O arquivo tem mais de 5 MB. Divida-o e confira cada parte.',
  too_many_lines:
    'O arquivo tem mais de 10.000 linhas. Divida-o e confira cada parte.',
  guide_in_other_agreement:
    'Esta guia é de outro convênio. Altere o convênio dela primeiro.',
  file_empty:
    'O arquivo está vazio ou não tem linhas. Exporte o demonstrativo de novo.',
  file_is_workbook:
    'Este arquivo é uma planilha do Excel (XLSX ou XLS) ou um ZIP. Abra-o e salve o demonstrativo como CSV.',
  file_not_csv:
    'Este arquivo está no formato {{format}}. Baixe o demonstrativo em CSV no portal do convênio.',
  header_not_found:
    'Não há uma linha com os nomes das colunas nas primeiras 30 linhas. Exporte o demonstrativo em CSV, com o cabeçalho.',
  wrong_encoding:
    'O texto do arquivo não está na codificação {{encoding, uppercase}}. Escolha outra codificação.',
  column_not_found: 'Coluna {{column}} não encontrada',
  column_not_decoded:
    'Coluna {{column}} não encontrada. O texto do arquivo não está na codificação {{encoding, uppercase}}. Escolha outra codificação.',
  column_mapped_twice:
    'A coluna {{column}} foi escolhida duas vezes. Cada valor precisa da sua própria coluna.',
  unbalanced_quotes:
    'Há aspas mal fechadas na linha {{row}}. Corrija-as ou exporte o demonstrativo de novo.',
  misaligned_row:
    'As células da linha {{row}} não se alinham às colunas do cabeçalho. Procure um separador a mais ou a menos.',
  unreadable_amount:
    'Não foi possível ler “{{text}}” como valor na linha {{row}}, coluna {{column}}.',
  rounded_guide_number:
    'Uma planilha abreviou o número da guia na linha {{row}} para “{{text}}”. Use o arquivo original do convênio ou formate a coluna {{column}} como texto.',
  unreadable_date:
    'Não foi possível ler “{{text}}” como data na linha {{row}}, coluna {{column}}.',
  future_payment_date:
    'A data “{{text}}” na linha {{row}}, coluna {{column}}, está no futuro. Confira o demonstrativo depois do pagamento ou deixe de fora a coluna da data.',
  ambiguous_decimal_mark:
    'O arquivo não indica se “{{text}}” tem casas decimais. Escolha o separador decimal.',
};
