import { practiceOverviewApi } from '@cma/core/api/practiceOverview.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import { createRemote } from '../remote.ts';

/** What the server knows of the student's tests on every device. */
export const createOverview = (services: AccountServices, outbox: Outbox) =>
  createRemote(
    services.storage.slot('practiceOverview'),
    () => services.api(practiceOverviewApi.overview, {}),
    outbox.flush,
  );
export type Overview = ReturnType<typeof createOverview>;

export const createReadiness = (services: AccountServices) =>
  createRemote(services.storage.slot('readiness'), () => services.api(practiceOverviewApi.readiness, {}));
