import { randomUUID } from 'node:crypto';
import { addDays } from '@cma/core/calendar/day.ts';
import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from '../../src/App.tsx';
import { serverUrl } from '../../src/services/api/serverUrl';
import { savedCredentials } from '../../src/services/storage/credentials.ts';
import { localDay } from '../../src/utils/dates.ts';

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => SecureStore.values.clear());

export const inDays = (days) => addDays(localDay(new Date()), days);
export const newEmail = () => `${randomUUID()}@example.com`;

export const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
export const openTab = async (name) => fireEventAsync.press((await screen.findAllByLabelText(name)).at(-1));

export const launch = () => render(<App />);

/** Makes a student on the real server and launches the app as them. Gives a way to call the API as them. */
export async function launchAsStudent(profile = {}) {
  const credentials = {};
  async function call(method, path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${credentials.token}` };
    const response = await fetch(`${serverUrl}/api${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} gave ${await response.text()}`);
    return response.json();
  }
  Object.assign(credentials, await call('POST', '/auth/email', { email: newEmail() }));
  await call('POST', '/onboarding', {
    displayName: 'Asha',
    level: 'intermediate',
    examDate: inDays(30),
    dailyHours: 2,
    orderMode: 'syllabus',
    tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
    subjects: [{ title: 'Costing', chapters: [{ title: 'Marginal costing', estHours: 3 }] }],
    ...profile,
  });
  await savedCredentials.write(credentials);
  launch();
  return call;
}
