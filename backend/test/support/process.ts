import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { TEST_SETTINGS } from './server.ts';

/** Runs a file, named from `backend/src`, as a process of its own, with only these settings. */
export function runProgram(file: string, env: Record<string, string>, args: string[] = []) {
  const path = fileURLToPath(new URL(`../../src/${file}`, import.meta.url));
  const loader = file.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, path, ...args], { env: { ...TEST_SETTINGS, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended };
}

/** The server as a process, for tests that signal or kill it. It reads the real clock. */
export async function startServerProcess(env: Record<string, string>, file = 'main.ts') {
  const { child, ended } = runProgram(file, env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text: string) => {
      const address = text.match(/running at (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ output }) => reject(new Error(output)));
  });
  function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return ended;
  }
  return { url, pid: child.pid, stop };
}
