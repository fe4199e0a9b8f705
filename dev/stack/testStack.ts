import { startLoopbackServer } from '../insurers/startLoopbackServer';
import { seedDrivers } from '../seed/seedDrivers';
import { createExportListener, createMetroListener } from './createAppListener';
import { type CustomDataSet, getStartPosition } from './dataSet';
import { PostgresCluster } from './PostgresCluster';
import { assertServerIsInstalled } from './serverProcess';
import { prepareSnapshot } from './snapshot';
import { type BackendUrls, startBackend } from './startBackend';
import type { Mail } from './startMailSink';
import type { Supervisor } from './Supervisor';

export interface TestStackUrls extends BackendUrls {
  appUrl: string;
  /** A GET of `inboxUrl` returns all messages that the SMTP sink has received, as JSON. */
  inboxUrl: string;
}

/** Starts a backend on ephemeral ports, with a cloned database that `supervisor` drops when it stops. */
export async function startTestStack(
  supervisor: Supervisor,
  dataSet: CustomDataSet | null,
): Promise<{ urls: TestStackUrls; exited: Promise<void> }> {
  assertServerIsInstalled();
  const cluster = supervisor.add(await PostgresCluster.connect());
  const snapshot = await prepareSnapshot(supervisor, cluster, dataSet);
  const databaseName = `${snapshot.databasePrefix}e2e_${process.pid}`;
  // `databaseName` already exists if a run with the same pid was killed.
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
  await seedDrivers(backend.urls.apiUrl, getStartPosition(dataSet));

  const urls: TestStackUrls = {
    ...backend.urls,
    appUrl: app.url,
    inboxUrl: inbox.url,
  };
  return { urls, exited: backend.exited };
}
