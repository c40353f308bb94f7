import type { TestServer } from './server.ts';

/** Every row of every table that the database itself lists, as sorted JSON. */
export async function allRows({ context: { db } }: TestServer): Promise<Record<string, string[]>> {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

/** How many rows each table has gained or lost, leaving out those with as many as before. */
export const growth = (before, after) =>
  Object.fromEntries(
    Object.keys(after)
      .map((table) => [table, after[table].length - before[table].length])
      .filter(([, gained]) => gained !== 0),
  );
