import { buildWebIfStale } from './webBuild.ts';

buildWebIfStale();
process.env.AUTH ??= 'stand-in';
await import('../backend/src/main.ts');
