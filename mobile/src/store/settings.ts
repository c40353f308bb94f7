import type { RequestOf } from '@cma/core/api/endpoint.ts';
import { settingsApi } from '@cma/core/api/settings.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';

type SettingsChange = RequestOf<typeof settingsApi.change>['body'];

export function createSettings({ api }: AccountServices, { outbox, study }: AccountParts) {
  return {
    async change(body: SettingsChange) {
      // A replan must know of the ticks that are still on the device.
      await outbox.flush();
      const { user } = await api(settingsApi.change, { body });
      await study.update(() => ({ user }));
      await study.sync();
    },
  };
}
