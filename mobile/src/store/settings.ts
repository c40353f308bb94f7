import type { RequestOf } from '@cma/core/api/endpoint.ts';
import { settingsApi } from '@cma/core/api/settings.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';

type SettingsChange = RequestOf<typeof settingsApi.change>['body'];

export function createSettings({ api, storage }: AccountServices, { outbox, study }: AccountParts) {
  return {
    /** The time at which the reminder was last on, which the server forgets when it is switched off. */
    lastReminderTime: storage.slot('lastReminderTime'),

    async change(body: SettingsChange) {
      // A replan must know of the ticks that are still on the device.
      await outbox.flush();
      const sending = api(settingsApi.change, { body }).then(({ user }) => study.update(() => ({ user })));
      await study.confirm(
        sending,
        ({ user }) => JSON.stringify({ ...user, ...settingsApi.change.body.parse(body) }) === JSON.stringify(user),
      );
      await study.sync();
    },
  };
}
