import { execFileSync } from 'node:child_process';
import { expoCommand } from './webBuild.ts';

// JavaScript bundles only, which need no SDK. They catch imports that only the web accepts.
execFileSync(
  ...expoCommand([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--no-bytecode',
    '--output-dir',
    'dist/phone',
  ]),
);
