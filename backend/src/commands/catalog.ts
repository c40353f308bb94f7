import { isUtf8 } from 'node:buffer';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { exportCatalog, importCatalog } from '../services/catalog/curate.ts';
import { asTyped } from './asTyped.ts';
import { runOnDatabase } from './runOnDatabase.ts';

const USAGE = `Usage: npm run catalog -- import FILE [--prune]
       npm run catalog -- export [NEW_FILE]`;

/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

async function readText(path: string): Promise<string> {
  const bytes = await readFile(asTyped(path));
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Error(`${path} is not UTF-8 text. Save it as "CSV UTF-8"`);
  return new TextDecoder().decode(bytes);
}

await runOnDatabase(async (db) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { prune: { type: 'boolean', default: false }, help: { type: 'boolean' } },
  });
  const [action, file, extra] = positionals;
  if (values.help) {
    console.log(USAGE);
  } else if (action === 'import' && file && !extra) {
    console.log(await importCatalog(db, await readText(file), values.prune));
  } else if (action !== 'export' || extra || values.prune) {
    throw new Error(USAGE);
  } else if (file) {
    // Never over a file, which may hold edits that are not yet imported.
    await writeFile(asTyped(file), BYTE_ORDER_MARK + (await exportCatalog(db)), { flag: 'wx' });
    console.log(`Wrote ${asTyped(file)}`);
  } else {
    process.stdout.write(await exportCatalog(db));
  }
});
