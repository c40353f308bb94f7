/** SQLite binds 32,766 values to a statement and PostgreSQL 65,535, and no table here has 32 columns. */
const ROWS_AT_ONCE = 1000;

export async function inBatches<Row>(rows: readonly Row[], write: (batch: Row[]) => Promise<unknown>): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) await write(rows.slice(from, from + ROWS_AT_ONCE));
}
