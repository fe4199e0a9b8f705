import { randomUUID } from 'node:crypto';

import { TestPhone } from '@dev/testing/TestPhone';
import { createPlan } from '@dev/testing/tripBuilders';
import { scoreTrack, SCORING_VERSION } from '@scoring';
import { createHotspot } from '@scoring/testing/builders';
import {
  createAnalysis,
  createTripUpload,
} from '@server/trips/testing/trip-builders';

import { ANALYSIS_VERSION } from '@/services/trips/Trip';

import { describeEachServer } from './describeEachServer';

let phone;

/** Uploads a trip whose `analysis` serializes to more than 1 MB. */
async function fillAccount() {
  const hotspots = Array.from({ length: 6000 }, () => createHotspot());
  await phone.services.api.request('put', '/trips', {
    body: {
      trips: [createTripUpload({ analysis: createAnalysis({ hotspots }) })],
    },
  });
}

async function saveNewerAnalysis(id) {
  const { points } = await phone.getTrip(id);
  await phone.services.trips.saveAnalysis(
    id,
    {
      scoringVersion: SCORING_VERSION,
      routeScore: scoreTrack(points, []),
      datasetVersion: null,
      feedback: [],
      saferAlternative: null,
    },
    ANALYSIS_VERSION.complete + 1,
  );
}

describeEachServer(
  (backend) => {
    let email;

    beforeEach(async () => {
      email = `${randomUUID()}@example.com`;
      phone = await TestPhone.create(backend, { email });
    });

    it('counts a new trip and a new plan as unsynced', async () => {
      await fillAccount();
      await phone.recordTrip();
      await phone.services.plans.savePlan(createPlan());

      expect(await phone.services.account.prepareSignOut()).toMatchObject({
        newTripCount: 1,
        planCount: 1,
      });
    });

    it('does not count a plan that was stored before its response was lost', async () => {
      await phone.services.plans.savePlan(createPlan());
      phone.faults.setRule(({ url }) =>
        url === '/planned-routes' ? 'lostResponse' : 'none',
      );
      await phone.syncNow();
      phone.faults.setFault('none');
      await fillAccount();

      expect(await phone.services.account.prepareSignOut()).toMatchObject({
        planCount: 0,
      });
    });

    describe('a stored trip with a new analysis and an edit', () => {
      let id;

      beforeEach(async () => {
        id = await phone.recordTrip();
        await phone.syncNow();
        await fillAccount();
        await saveNewerAnalysis(id);
        await phone.services.trips.renameTrip(id, 'Gym');
      });

      it('has its analysis rejected with storage_quota_exceeded', async () => {
        await phone.syncNow();

        expect((await phone.getTrip(id)).syncError).toMatchObject({
          code: 'storage_quota_exceeded',
        });
      });

      it('has its edit delivered to another device', async () => {
        const otherPhone = await TestPhone.create(backend, { email });

        await phone.syncNow();
        await otherPhone.syncNow();

        expect((await otherPhone.getTrip(id))?.label).toBe('Gym');
      });

      it('is not counted as unsynced', async () => {
        expect(await phone.services.account.prepareSignOut()).toMatchObject({
          newTripCount: 0,
          editedTripCount: 0,
        });
      });
    });
  },
  { accountQuotaMb: 1 },
);
