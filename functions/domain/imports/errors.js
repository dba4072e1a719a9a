export const IMPORT_ERROR_STATUSES = {
  import_file_unreadable: 'invalid-argument',
  import_file_too_large: 'invalid-argument',
  import_too_many_rows: 'invalid-argument',
  import_workbook_too_large: 'invalid-argument',
  import_workbook_unreadable: 'invalid-argument',
  import_not_utf8: 'invalid-argument',
  import_unbalanced_quote: 'invalid-argument',
  import_missing_column: 'invalid-argument',
  import_repeated_column: 'invalid-argument',
  import_no_rows: 'invalid-argument',
};
