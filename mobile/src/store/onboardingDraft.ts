import type { Stored } from '../services/storage/storedValues.ts';
import type { AccountServices } from './accountServices.ts';

/** The onboarding form, kept so that a restart loses none of it. */
export function createOnboardingDraft({ storage }: AccountServices) {
  const saved = storage.slot('onboarding');
  let atLaunch: Stored<'onboarding'> | null = null;
  return {
    load: async () => void (atLaunch = await saved.read()),
    atLaunch: () => atLaunch,
    keep: saved.write,
    drop: saved.remove,
  };
}
