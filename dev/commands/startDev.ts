import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import type { LatLon } from '@scoring';

import { SAMPLE_DRIVERS, SAMPLE_PASSWORD } from '../seed/sampleDrivers';
import { seedDrivers } from '../seed/seedDrivers';
import { getStartPosition, readConfiguredDataSet } from '../stack/dataSet';
import { DEV_PORTS } from '../stack/devPorts';
import { PostgresCluster } from '../stack/PostgresCluster';
import { probePort } from '../stack/probePort';
import { runExpo } from '../stack/runExpo';
import { assertServerIsInstalled } from '../stack/serverProcess';
import { prepareSnapshot } from '../stack/snapshot';
import { startBackend } from '../stack/startBackend';
import type { Mail } from '../stack/startMailSink';
import { runSupervised, type Supervisor } from '../stack/Supervisor';
import { InputError } from './runCommand';

const DEFAULT_EXPO_PORT = 8081;
const EXPO_PORT = Number(process.env.RCT_METRO_PORT || DEFAULT_EXPO_PORT);
const EXPO_ARGS = ['start', `--port=${EXPO_PORT}`];
const PREVIEW_ORIGINS = ['localhost', '127.0.0.1'].map(
  (host) => `http://${host}:${EXPO_PORT}`,
);

function printMail({ recipients, subject, text }: Mail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n\n${text}`);
}

function getLanApiUrl(): string {
  const addresses = Object.values(networkInterfaces()).flatMap(
    (list) => list ?? [],
  );
  const lan = addresses.find(
    ({ family, internal }) => family === 'IPv4' && !internal,
  );
  if (!lan)
    throw new InputError(
      "This computer has no network address; set EXPO_PUBLIC_API_URL to the server's URL",
    );
  return `http://${lan.address}:${DEV_PORTS.api}`;
}

function runPhoneBundler(supervisor: Supervisor): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || getLanApiUrl();
  console.log(`The phone reaches the server at ${apiUrl}`);
  return runExpo(supervisor, 'production', [...EXPO_ARGS, '--dev-client'], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
}

function runPreviewBundler(
  supervisor: Supervisor,
  startPosition: LatLon,
): Promise<void> {
  return runExpo(supervisor, 'preview', [...EXPO_ARGS, '--web'], {
    EXPO_PUBLIC_START_POSITION: JSON.stringify(startPosition),
  });
}

async function startDev(supervisor: Supervisor): Promise<void> {
  const { values: flags } = parseArgs({
    options: { phone: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
  });
  const dataSet = readConfiguredDataSet();
  const startPosition = getStartPosition(dataSet);
  assertServerIsInstalled();
  const cluster = supervisor.add(await PostgresCluster.connect());
  await Promise.all(Object.values(DEV_PORTS).map(probePort));
  if (!flags['server-only']) await probePort(EXPO_PORT);

  const snapshot = await prepareSnapshot(supervisor, cluster, dataSet);
  const databaseName = `${snapshot.databasePrefix}dev`;
  let isSeeded = (await cluster.listDatabases()).includes(databaseName);
  if (!isSeeded)
    await cluster.createDatabase(databaseName, snapshot.templateName);
  // The `stop` callback drops the database when the process exits before `seedDrivers` has
  // finished.
  supervisor.add({
    stop: async () => isSeeded || cluster.dropDatabase(databaseName),
  });
  const backend = await startBackend(supervisor, {
    snapshot,
    ports: DEV_PORTS,
    environment: {
      DATABASE_URL: cluster.getUrl(databaseName),
      CORS_ORIGINS: PREVIEW_ORIGINS.join(','),
      HOST: flags.phone ? '0.0.0.0' : '127.0.0.1',
    },
    onMail: printMail,
  });
  if (!isSeeded) await seedDrivers(backend.urls.apiUrl, startPosition);
  isSeeded = true;

  const emails = Object.values(SAMPLE_DRIVERS).map(({ email }) => email);
  console.log(
    `\nServer: ${backend.urls.apiUrl}, on the database ${databaseName}`,
  );
  console.log(
    `Sample drivers: ${emails.join(', ')}; password: ${SAMPLE_PASSWORD}`,
  );
  console.log('Mail is printed here. Ctrl-C stops everything.\n');

  if (flags['server-only']) return backend.exited;
  const bundlerExited = flags.phone
    ? runPhoneBundler(supervisor)
    : runPreviewBundler(supervisor, startPosition);
  await Promise.race([backend.exited, bundlerExited]);
}

void runSupervised(startDev);
