import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SCRIPT = fileURLToPath(new URL('../../../scripts/withPostgres.sh', import.meta.url));

/** An empty PostgreSQL of one's own. It lasts until the script's input closes, so it also goes if this process dies. */
export async function throwawayPostgres() {
  const script = spawn('bash', [SCRIPT, '--serve'], { stdio: ['pipe', 'pipe', 'inherit'] });
  const ended = once(script, 'exit');
  const lines = createInterface(script.stdout)[Symbol.asyncIterator]();
  async function nextLine(): Promise<string> {
    const line = await lines.next();
    if (line.done) throw new Error('PostgreSQL did not start');
    return line.value;
  }
  return {
    env: { DATABASE_URL: await nextLine() },
    async order(what: 'crash' | 'start') {
      script.stdin.write(`${what}\n`);
      await nextLine();
    },
    async drop() {
      script.stdin.end();
      await ended;
    },
  };
}
