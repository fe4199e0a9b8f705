import { startLoopbackServer } from '../insurers/startLoopbackServer';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { seedDrivers } from '../seed/seedDrivers';
import {
  createExportListener,
  createMetroListener,
} from '../stack/createAppListener';
import { PostgresCluster } from '../stack/PostgresCluster';
import { assertServerIsInstalled } from '../stack/serverProcess';
import { prepareSnapshot } from '../stack/snapshot';
import { type BackendUrls, startBackend } from '../stack/startBackend';
import type { Mail } from '../stack/startMailSink';
import { runSupervised, type Supervisor } from '../stack/Supervisor';

export interface TestStackUrls extends BackendUrls {
  appUrl: string;
  /** Lists every message that the server has sent, as JSON. */
  inboxUrl: string;
}

/** The stack of one Playwright run: free ports, and a database that is dropped afterwards. */
async function startTestStack(supervisor: Supervisor): Promise<void> {
  assertServerIsInstalled();
  const cluster = supervisor.add(await PostgresCluster.connect());
  const snapshot = await prepareSnapshot(supervisor, cluster, null);
  const databaseName = `${snapshot.databasePrefix}e2e_${process.pid}`;
  // A killed run may have left this name behind.
  await cluster.dropDatabase(databaseName);
  await cluster.createDatabase(databaseName, snapshot.templateName);
  supervisor.add({ stop: () => cluster.dropDatabase(databaseName) });

  const metroUrl = process.env.E2E_APP_URL;
  const appListener = metroUrl
    ? createMetroListener(metroUrl)
    : await createExportListener(supervisor, snapshot.directory);
  const app = supervisor.add(await startLoopbackServer(appListener));
  const messages: Mail[] = [];
  const inbox = supervisor.add(
    await startLoopbackServer((_request, response) =>
      response.end(JSON.stringify(messages)),
    ),
  );
  const backend = await startBackend(supervisor, {
    snapshot,
    ports: { api: 0, basemap: 0, insurerControl: 0 },
    environment: {
      DATABASE_URL: cluster.getUrl(databaseName),
      CORS_ORIGINS: app.url,
    },
    onMail: (mail) => messages.push(mail),
  });
  await seedDrivers(backend.urls.apiUrl, SAMPLE_PLACES.home);

  const urls: TestStackUrls = {
    ...backend.urls,
    appUrl: app.url,
    inboxUrl: inbox.url,
  };
  console.log(`Test stack ready: ${JSON.stringify(urls)}`);
  await backend.exited;
}

void runSupervised(startTestStack);
