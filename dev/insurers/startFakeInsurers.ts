import type { RequestListener } from 'node:http';

import { REGION_CODES } from '../../rules/regions';
import { FakeInsurer } from './FakeInsurer';
import { FAKE_INSURER_PROFILES, INSURER_BEHAVIORS } from './insurerCatalog';
import { startLoopbackServer } from './startLoopbackServer';

export interface FakeInsurers {
  insurers: FakeInsurer[];
  /** `insurersJson` is the value of the server's `INSURERS` variable. */
  insurersJson: string;
  /** `POST {controlUrl}/{insurerId}/{behavior}` sets an insurer's behavior. */
  controlUrl: string;
  stop(): Promise<void>;
}

/** Starts each `FakeInsurer` on an ephemeral port, and the control server on `controlPort`. */
export async function startFakeInsurers(
  controlPort = 0,
): Promise<FakeInsurers> {
  const insurers = FAKE_INSURER_PROFILES.map(
    (profile) => new FakeInsurer(profile),
  );
  const servers = await Promise.all(
    insurers.map((insurer) =>
      startLoopbackServer((request, response) => {
        insurer
          .handleRequest(request, response)
          .catch(() => response.destroy());
      }),
    ),
  );
  const controlServer = await startLoopbackServer(
    createControlListener(insurers),
    controlPort,
  );

  return {
    insurers,
    insurersJson: JSON.stringify(
      insurers.map(({ profile, signingSecret }, index) => ({
        id: profile.id,
        label: profile.label,
        url: servers[index].url,
        signingSecret,
        regions: REGION_CODES,
      })),
    ),
    controlUrl: controlServer.url,
    async stop() {
      await Promise.all(
        [...servers, controlServer].map((server) => server.stop()),
      );
    },
  };
}

function createControlListener(insurers: FakeInsurer[]): RequestListener {
  return (request, response) => {
    const [, insurerId, behaviorName] = (request.url ?? '').split('/');
    const insurer = insurers.find(({ profile }) => profile.id === insurerId);
    const behavior = INSURER_BEHAVIORS.find((name) => name === behaviorName);

    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method !== 'POST' || !insurer || !behavior) {
      response.writeHead(404).end();
      return;
    }
    insurer.setBehavior(behavior);
    response.writeHead(204).end();
  };
}
