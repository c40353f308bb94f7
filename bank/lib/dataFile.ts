import { readFileSync } from 'node:fs';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import type { z } from 'zod';

/** Reads a YAML file, or throws an error that names the file and each faulty item. */
export function readDataFile<Schema extends z.ZodType>(filename: string, schema: Schema): z.output<Schema> {
  const { data, error } = schema.safeParse(load(readFileSync(filename, 'utf8'), { filename, schema: FAILSAFE_SCHEMA }));
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${filename}: ${path.join(' > ')}: ${message}`).join('\n'));
}
