// One schema serves SQLite and PostgreSQL, so every column is text or an integer. Names are snake_case in SQL.
export type Flag = 0 | 1;
/** As `toISOString` writes it, so that instants compare as text. */
export type Instant = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);
