import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { expoCommand } from './webBuild.ts';

const address =
  process.env.PHONE_HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
if (!address) {
  console.error('This computer is on no network that a phone can reach. Join one, or set PHONE_HOST to its address.');
  process.exit(1);
}

process.env.HOST = address;
await import('../backend/src/main.ts');

// Metro's cache would keep the address of an earlier run.
const env = {
  // Offline, the command line is signed in as nobody, and Expo Go on an iPhone refuses the project.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE,
  EXPO_PUBLIC_API_URL: `http://${address}:${process.env.PORT ?? 3000}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
};
const metro = spawn(...expoCommand(['start', '--clear', ...process.argv.slice(2)], env));
metro.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => metro.kill());
