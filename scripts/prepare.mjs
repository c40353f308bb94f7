// npm runs `prepare` before it packs and when it installs from git, which both need the build. So does `npm ci`, which does not.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') execSync('tsx scripts/buildPackage.ts', { stdio: ['ignore', 2, 2] });
