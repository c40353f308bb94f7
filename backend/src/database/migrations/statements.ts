import { sql, type Kysely } from 'kysely';

/** A migration's `up`, from statements that SQLite and PostgreSQL both accept. */
export const statements =
  (...list: string[]) =>
  async (db: Kysely<unknown>): Promise<void> => {
    for (const statement of list) await sql.raw(statement).execute(db);
  };
