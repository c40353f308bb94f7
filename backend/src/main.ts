import { readSettings } from './config/settings.ts';
import { startServer } from './server.ts';
import { standInIsOn } from './services/standInSignIn.ts';

try {
  const settings = readSettings(process.env);
  const { url, close } = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void close().then(() => process.exit(0)));

  console.log(`CMA Study Planner is running at ${url}`);
  console.log(
    standInIsOn(settings)
      ? 'Sign-in is the local stand-in: any email works, from this computer only.'
      : 'No one can sign in: that needs AUTH=stand-in, a loopback HOST and no SMTP_URL, outside production.',
  );
  console.log(
    settings.model
      ? `AI model: ${settings.model.model}`
      : 'No AI model is connected: Practice uses the built-in questions.',
  );
} catch (error) {
  console.error(`The server could not start.\n${error instanceof Error ? error.message || error.name : error}`);
  process.exit(1);
}
