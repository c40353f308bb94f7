#!/usr/bin/env node
/** The installed package's one command. In a checkout, each of these is an npm script. */
const COMMANDS = new Map<string, () => Promise<unknown>>([
  ['serve', () => import('./main.ts')],
  ['backup', () => import('./commands/backup.ts')],
  ['catalog', () => import('./commands/catalog.ts')],
  ['question-reports', () => import('./commands/questionReports.ts')],
  ['model-check', () => import('./commands/modelCheck.ts')],
  ['stand-in', () => import('./commands/standIn.ts')],
]);

// Taking the name out leaves each command its own arguments.
const [name = 'serve'] = process.argv.splice(2, 1);
const command = COMMANDS.get(name);
if (command) await command();
else {
  console.log(
    `Usage: cma-planner [${[...COMMANDS.keys()].join(' | ')}]\nWith no argument it serves the app and the API.`,
  );
  process.exitCode = name === '--help' ? 0 : 1;
}

export {};
