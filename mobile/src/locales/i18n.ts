import { createInstance } from 'i18next';
import { ApiFailure, failedWith } from '../services/api/failure.ts';
import account from './en/account.json';
import billing from './en/billing.json';
import common from './en/common.json';
import onboarding from './en/onboarding.json';
import practice from './en/practice.json';
import assistant from './en/assistant.json';
import leaderboard from './en/leaderboard.json';
import plan from './en/plan.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import today from './en/today.json';
import review from './en/review.json';

const en = {
  account,
  billing,
  common,
  onboarding,
  practice,
  review,
  assistant,
  leaderboard,
  plan,
  reports,
  settings,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();
// React shows every string as text, so escaping here would show `&amp;`.
void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en', 'common');

/** What to tell the student about a failure. The server words its own. */
export function errorText(error: unknown): string {
  if (failedWith(error, 'slow')) return t('error.slow');
  if (failedWith(error, 'unreachable')) return t('error.unreachable');
  return error instanceof ApiFailure && error.status > 0 ? error.message : t('error.unknown');
}
