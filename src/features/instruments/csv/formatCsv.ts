/** The solver's values are single-precision. */
const SIGNIFICANT_DIGIT_COUNT = 7;
/** Regions whose spreadsheets expect a semicolon although their decimal mark is a point. */
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;
/** ASCII needs no byte order mark; without delimiters it needs no quotes; and a leading letter starts no formula. */
const HEADER_PATTERN = /^[A-Za-z][\w ()/^]*$/;

export interface Column {
  readonly header: string;
  /** A value that is not finite becomes an empty cell. */
  readonly values: readonly number[];
}

/** Uses the delimiter and the decimal mark that a spreadsheet expects in `locale`, a BCP 47 tag. */
export function formatCsv(columns: readonly Column[], locale: string): string {
  const headers = columns.map(({ header }) => header);
  const invalidHeader = headers.find((header) => !HEADER_PATTERN.test(header));
  if (invalidHeader !== undefined) throw new Error(`header must match ${HEADER_PATTERN}, received "${invalidHeader}"`);
  const decimalMark = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
  const delimiter = decimalMark === ',' || SEMICOLON_REGION_PATTERN.test(locale) ? ';' : ',';
  const formatCell = (value = NaN): string =>
    Number.isFinite(value) ? String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))).replace('.', decimalMark) : '';
  const rows = (columns[0]?.values ?? []).map((_, rowIndex) =>
    columns.map(({ values }) => formatCell(values[rowIndex])),
  );
  return [headers, ...rows].map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}
