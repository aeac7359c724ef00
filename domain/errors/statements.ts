export const STATEMENT_ERRORS = {
  file_already_applied: [
    409,
    'This file was already applied to this agreement, as {{fileName}}.',
  ],
  batch_not_preview: [409, 'This statement was already applied or discarded.'],
  batch_not_run: [409, 'Run the check before applying.'],
  batch_changed: [
    409,
    'Some guides changed since the check ran. Nothing was applied. Review the new result.',
  ],
  file_too_large: [
    413,
    'The file is larger than 5 MB. Split it and check each part.',
  ],
  too_many_lines: [
    413,
    'The file has more than 10,000 lines. Split it and check each part.',
  ],
  file_empty: [
    422,
    'The file is empty or has no lines. Export the statement again.',
  ],
  wrong_encoding: [
    422,
    'The file’s text is not in the {{encoding}} encoding. Choose another encoding.',
  ],
  column_not_found: [422, 'Column {{column}} not found'],
  unreadable_amount: [
    422,
    'Cannot read “{{text}}” as an amount in row {{row}}, column {{column}}.',
  ],
  ambiguous_decimal_mark: [
    422,
    'The file does not show whether “{{text}}” has decimals. Choose its decimal mark.',
  ],
} as const;
