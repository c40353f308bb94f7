import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { WEB_BUILD_DIR } from '../backend/src/config/paths.ts';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const SOURCE_FOLDERS = ['core/src', 'mobile/src', 'mobile/assets'];
const SOURCE_FILES = [
  'package-lock.json',
  'mobile/app.json',
  'mobile/index.ts',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
];

/** The arguments that run Expo's command line for the app, with its calls to Expo's servers off. */
export const expoCommand = (args: string[], env: NodeJS.ProcessEnv = {}) =>
  [
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd: join(ROOT, 'mobile'),
      stdio: 'inherit',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    },
  ] as const;

function fingerprint(): string {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name)),
  );
  const files = [...SOURCE_FILES.map((file) => join(ROOT, file)), ...inFolders].sort();
  return files.reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256')).digest('hex');
}

export function buildWebIfStale(): void {
  const stamp = join(WEB_BUILD_DIR, '.built-from');
  const wanted = fingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.log('Building the web app.');
  execFileSync(...expoCommand(['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIR]));
  writeFileSync(stamp, wanted);
}
