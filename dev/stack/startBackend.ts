import { startFakeInsurers } from '../insurers/startFakeInsurers';
import { startLoopbackServer } from '../insurers/startLoopbackServer';
import { createBasemapListener } from './createBasemapListener';
import type { PreviewConfig } from './previewConfig';
import { probePort } from './probePort';
import { type ServerEnvironment, startServer } from './serverProcess';
import { loadBasemap, type Snapshot } from './snapshot';
import { type Mail, startMailSink } from './startMailSink';
import type { Supervisor } from './Supervisor';

export type BackendUrls = Pick<
  PreviewConfig,
  'apiUrl' | 'basemapUrl' | 'insurerControlUrl'
>;

interface BackendOptions {
  snapshot: Snapshot;
  /** A value of 0 in `ports` selects an ephemeral port. */
  ports: { api: number; basemap: number; insurerControl: number };
  environment: ServerEnvironment;
  onMail: (mail: Mail) => void;
}

/** Starts the API server, the fake insurers, the SMTP sink and the basemap server. */
export async function startBackend(
  supervisor: Supervisor,
  { snapshot, ports, environment, onMail }: BackendOptions,
): Promise<{ urls: BackendUrls; exited: Promise<void> }> {
  const insurers = supervisor.add(
    await startFakeInsurers(ports.insurerControl),
  );
  const mailSink = supervisor.add(await startMailSink(onMail));
  const basemapListener = createBasemapListener(await loadBasemap(snapshot));
  const basemap = supervisor.add(
    await startLoopbackServer(basemapListener, ports.basemap),
  );
  const server = await startServer(supervisor, await probePort(ports.api), {
    ROUTING_DATA_DIR: snapshot.routingDirectory,
    INSURERS: insurers.insurersJson,
    SMTP_URL: mailSink.smtpUrl,
    ...environment,
  });

  return {
    urls: {
      apiUrl: server.url,
      basemapUrl: basemap.url,
      insurerControlUrl: insurers.controlUrl,
    },
    exited: server.exited,
  };
}
