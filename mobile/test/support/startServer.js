const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** The screens under test call the real server, in a process of its own. */
module.exports = async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'cma-screens-'));
  const env = { PORT: '0', DATA_DIR: dataDir, AUTH: 'stand-in', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const main = require.resolve('../../../backend/src/main.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', main], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const [greeting] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  const url = /running at (\S+)/.exec(String(greeting))?.[1];
  if (!url) throw new Error('The server did not start');
  process.env.EXPO_PUBLIC_API_URL = url;
  globalThis.testServer = { child, dataDir };
};
