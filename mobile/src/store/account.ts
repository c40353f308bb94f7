import { upgradeStorage } from '../services/storage/upgrade.ts';
import type { AccountServices } from './accountServices.ts';
import { createAssistant } from './assistant/assistant.ts';
import { unsentTexts } from './assistant/unsent.ts';
import { createLeaderboard } from './leaderboard.ts';
import { createNotes } from './notes.ts';
import { createOnboardingDraft } from './onboardingDraft.ts';
import { createOutbox } from './outbox.ts';
import { createAnswering } from './practice/answering.ts';
import { createGeneration } from './practice/generation.ts';
import { createHistory } from './practice/history.ts';
import { createOverview, createReadiness } from './practice/overview.ts';
import { createResults } from './practice/results.ts';
import { createReview } from './practice/review.ts';
import { createSheets } from './practice/sheets.ts';
import { createSources } from './practice/sources.ts';
import { createSettings } from './settings.ts';
import { createStudy } from './study.ts';
import { createSubscription } from './subscription.ts';
import { createSyllabus } from './syllabus.ts';
import { createTasks } from './tasks.ts';
import { createTimer } from './timer.ts';

/**
 * Every store of one signed-in account, filled from the device. Each sign-in makes a new set, so a reply that
 * arrives late for one account has no way to reach the next.
 */
export async function openAccount(services: AccountServices) {
  await upgradeStorage(services.storage);
  const outbox = createOutbox(services);
  const onboardingDraft = createOnboardingDraft(services);
  const study = createStudy(services, outbox);
  const subscription = createSubscription(services, study);
  const sources = createSources(services, study);
  const history = createHistory(services);
  const results = createResults(services);
  const sheets = createSheets(services);
  const overview = createOverview(services, outbox);
  const readiness = createReadiness(services);
  async function onClosed(closedId: string) {
    await overview.update((known) => ({ ...known, open: known.open.filter(({ id }) => id !== closedId) }));
    void Promise.all([study.sync(), history.refresh(), overview.refresh(), readiness.refresh()]);
  }
  const answering = createAnswering(services, { outbox, sheets, results, onClosed });
  const generation = createGeneration(services, { outbox, answering, subscription, overview });
  const review = createReview(services, { outbox, study, sheets, answering });
  const parts = { outbox, study, subscription };
  const tasks = createTasks(services, parts);
  const timer = createTimer(services, parts);
  const syllabus = createSyllabus(services, parts);
  const assistant = createAssistant(services, parts);
  const leaderboard = createLeaderboard(services, parts);
  const settings = createSettings(services, parts);

  await Promise.all(
    [outbox, onboardingDraft, study, sources, history, overview, readiness, sheets, timer, assistant, leaderboard].map(
      (store) => store.load(),
    ),
  );
  await Promise.all([generation.load(), answering.closeOverdue()]);
  return {
    outbox,
    onboardingDraft,
    study,
    subscription,
    sources,
    history,
    results,
    sheets,
    answering,
    generation,
    overview,
    readiness,
    review,
    notes: createNotes(services),
    tasks,
    timer,
    syllabus,
    assistant,
    leaderboard,
    settings,
    /** How many changes and messages exist only on this device. */
    countUnsent: () => outbox.state.getState().entries.length + unsentTexts(assistant.state.getState()).length,
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
