export const STATEMENT_ERRORS = {
  file_already_applied: [
    409,
    'This file was already applied to this agreement, as {{fileName}}.',
  ],
  batch_not_preview: [409, 'This statement was already applied or discarded.'],
  batch_not_applied: [409, 'Only an applied statement can be undone.'],
  batch_discarded: [409, 'This statement was discarded.'],
  batch_not_run: [409, 'Run the check first.'],
  batch_changed: [
    409,
    'Some guides changed since the check ran. Nothing was applied. Review the new result.',
  ],
  batch_has_dispute: [
    409,
    'Nothing was undone: a rejection from this statement has a dispute, on guide {{number}}.',
  ],
  line_already_decided: [409, 'These lines were already decided.'],
  decision_not_applicable: [
    409,
    'This action does not apply to these lines as they are now.',
  ],
  file_too_large: [
    413,
    'The file is larger than 5 MB. Split it and check each part.',
  ],
  too_many_lines: [
    413,
    'The file has more than 10,000 lines. Split it and check each part.',
  ],
  guide_in_other_agreement: [
    422,
    'This guide belongs to another agreement. Change its agreement first.',
  ],
  file_empty: [
    422,
    'The file is empty or has no lines. Export the statement again.',
  ],
  file_is_workbook: [
    422,
    'This is an Excel workbook (XLSX or XLS) or a ZIP archive. Open it and save the statement as CSV.',
  ],
  file_not_csv: [
    422,
    'This file is in {{format}} format. Download the statement as CSV from the payer’s portal.',
  ],
  header_not_found: [
    422,
    'No row of column names was found in the first 30 rows. Export the statement as CSV, with its header.',
  ],
  wrong_encoding: [
    422,
    'The file’s text is not in the {{encoding, uppercase}} encoding. Choose another encoding.',
  ],
  column_not_found: [422, 'Column {{column}} not found'],
  column_not_decoded: [
    422,
    'Column {{column}} not found. The file’s text is not in the {{encoding, uppercase}} encoding. Choose another encoding.',
  ],
  column_mapped_twice: [
    422,
    'Column {{column}} is chosen twice. Give each amount a column of its own.',
  ],
  unbalanced_quotes: [
    422,
    'A quotation mark in row {{row}} is not closed properly. Correct it, or export the statement again.',
  ],
  misaligned_row: [
    422,
    'The cells of row {{row}} do not line up with the header’s columns. Look for a missing or extra separator.',
  ],
  unreadable_amount: [
    422,
    'Cannot read “{{text}}” as an amount in row {{row}}, column {{column}}.',
  ],
  rounded_guide_number: [
    422,
    'A spreadsheet shortened the guide number in row {{row}} to “{{text}}”. Use the payer’s original file, or format column {{column}} as text.',
  ],
  unreadable_date: [
    422,
    'Cannot read “{{text}}” as a date in row {{row}}, column {{column}}.',
  ],
  future_payment_date: [
    422,
    'The date “{{text}}” in row {{row}}, column {{column}}, is in the future. Check the statement once it is paid, or leave the payment date column out.',
  ],
  ambiguous_decimal_mark: [
    422,
    'The file does not show whether “{{text}}” has decimals. Choose its decimal mark.',
  ],
} as const;
