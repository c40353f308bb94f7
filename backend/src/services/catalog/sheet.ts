import { parse } from 'csv-parse/sync';

export interface SheetRow {
  line: number;
  /** By column name, trimmed. A column that the file lacks is blank. */
  cells: Record<string, string>;
  /** Whether it has a value under no column name, as an unquoted comma gives. */
  overflows: boolean;
}

const DELIMITERS = [',', ';', '\t'];

/** `Weight Percent`, `weight_percent` and `weightPercent` are one name. */
const keyOf = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Takes off the apostrophe that keeps a spreadsheet from running text as a formula. */
const cellText = (cell = '') => cell.trim().replace(/^'(?=[=+\-@＝＋－＠])/, '');

/** The header is the first line that names several columns, so a title may stand above it. */
function findHeader(text: string, columns: string[]) {
  for (const [index, line] of text.split('\n').entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = line.split(delimiter).map(keyOf);
      if (columns.filter((column) => keys.includes(keyOf(column))).length > 2)
        return { line: index + 1, delimiter, keys };
    }
  }
  throw new Error(`No header row was found. The columns are ${columns.join(', ')}`);
}

/** Reads CSV as a spreadsheet saves it. Blank rows and unknown columns are passed over. */
export function readSheet(saved: string, required: string[], optional: string[]): SheetRow[] {
  const text = saved.replace(/\r\n?/g, '\n');
  const columns = [...required, ...optional];
  const { line, delimiter, keys } = findHeader(text, columns);
  for (const column of columns) {
    const count = keys.filter((key) => key === keyOf(column)).length;
    if (count > 1) throw new Error(`Line ${line}: the column ${column} is there twice`);
    if (count === 0 && required.includes(column)) throw new Error(`Line ${line}: the column ${column} is missing`);
  }

  const rows: SheetRow[] = [];
  parse(text, {
    delimiter,
    from_line: line + 1,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record(record, { lines }) {
      const cells = columns.map((column) => [column, cellText(record[keys.indexOf(keyOf(column))])]);
      const overflows = record.slice(keys.findLastIndex(Boolean) + 1).some(Boolean);
      rows.push({ line: lines, cells: Object.fromEntries(cells), overflows });
      return null;
    },
  });
  return rows;
}
