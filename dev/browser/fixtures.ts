import { randomUUID } from 'node:crypto';
import { birthId, ENTITIES } from '@lahira/domain';
import { at, caseAdmitted } from '@lahira/domain/test/labours';
import { call, newColleague, newCoordinator } from '@lahira/server/test/callers';
import { create } from '@lahira/server/test/writes';
import { expect, test as base } from '@playwright/test';
import { pushAll } from '../demo/pushAll';
import { startTestEnvironment } from '../driver/startTestEnvironment';

function writesOf(entries, caseId) {
  const admitted = entries.some(({ entity }) => entity === 'case')
    ? entries
    : [caseAdmitted('08:00', { bed: '3' }), ...entries];
  return admitted.map(({ entity, record }) => {
    const ownId = entity === 'birth' ? birthId(caseId, record.fetus) : randomUUID();
    return create(
      entity,
      { ...record, caseId },
      { id: ENTITIES[entity].onePerCase ? caseId : ownId },
    );
  });
}

/** Each test gets a facility of its own, with Sari as its coordinator, at 10:00 in Jakarta. */
export const test = base.extend({
  environment: [
    async ({ browser }, provide) => {
      const environment = await startTestEnvironment(browser);
      await provide(environment);
      await environment.stop();
    },
    { scope: 'worker' },
  ],

  async clinic({ environment: { api, openPhone } }, provide) {
    const phones = [];
    const crashes = [];

    /** The clock stands still in between, so that a slow machine sees the same minute. */
    async function setClock(clock) {
      api.clock.stoppedAt = at(clock);
      await Promise.all(phones.map((phone) => phone.stopClockAt(at(clock))));
    }
    await setClock('10:00');
    const sari = await newCoordinator(api);

    const clinic = {
      api,
      sari,
      setClock,
      newMidwife: () => newColleague(api, sari),
      async admit(...entries) {
        const caseId = randomUUID();
        Object.assign(
          sari,
          (await call(api, 'POST /auth/refresh', { refreshToken: sari.refreshToken })).body,
        );
        await pushAll(sari, writesOf(entries, caseId));
        return caseId;
      },
      async phoneOf(member?, preferences?) {
        const phone = await openPhone(member, preferences);
        phone.page.on('pageerror', (error) => crashes.push(error));
        phones.push(phone);
        return phone;
      },
      /** Sari's phone, on the partograph of a labour with these entries. */
      async atBedside(...entries) {
        await clinic.admit(...entries);
        const phone = await clinic.phoneOf(sari);
        await phone.openCase();
        return phone;
      },
    };
    await provide(clinic);

    await Promise.all(phones.map(({ page }) => page.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
