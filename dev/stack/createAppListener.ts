import { mkdtemp, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import finalhandler from 'finalhandler';
import serveStatic from 'serve-static';

import { runExpo } from './runExpo';
import type { Supervisor } from './Supervisor';

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

/** Exports the preview as a production bundle under `parentDirectory`, and serves it. */
export async function createExportListener(
  supervisor: Supervisor,
  parentDirectory: string,
): Promise<RequestListener> {
  const outputDirectory = await mkdtemp(path.join(parentDirectory, 'app-'));
  supervisor.add({
    stop: () => rm(outputDirectory, { recursive: true, force: true }),
  });
  await runExpo(supervisor, 'preview', [
    'export',
    '--platform=web',
    '--output-dir',
    outputDirectory,
  ]);
  const serveFile = serveStatic(outputDirectory, { dotfiles: 'allow' });
  return (request, response) =>
    serveFile(request, response, finalhandler(request, response));
}

async function fetchResponse(url: string): Promise<CachedResponse> {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? 'text/plain',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** Caches each response from `metroUrl`, so that source edits do not affect a test run in progress. */
export function createMetroListener(metroUrl: string): RequestListener {
  const responsesByPath = new Map<string, Promise<CachedResponse>>();
  return (request, response) => {
    const requestPath = request.url ?? '/';
    const cached =
      responsesByPath.get(requestPath) ??
      fetchResponse(new URL(metroUrl).origin + requestPath);
    responsesByPath.set(requestPath, cached);
    cached.then(
      ({ status, contentType, body }) => {
        if (status >= 500)
          console.error(
            `Metro cannot build the app: ${body.toString().slice(0, 1000)}`,
          );
        response.writeHead(status, { 'Content-Type': contentType }).end(body);
      },
      finalhandler(request, response),
    );
  };
}
