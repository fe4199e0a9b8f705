import type { PlatformServices } from '@/platform';

/** Implements `fileSharing` as a browser download, and `links.openUrl` as a new tab. */
export function addBrowserActions(
  platform: PlatformServices,
): PlatformServices {
  return {
    ...platform,
    fileSharing: {
      async shareJsonFile(fileName, chunks) {
        const anchor = document.createElement('a');
        anchor.href = URL.createObjectURL(
          new Blob(chunks, { type: 'application/json' }),
        );
        anchor.download = fileName;
        anchor.click();
      },
      deleteSharedFiles: async () => undefined,
    },
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openSystemSettings: () => platform.links.openSystemSettings(),
    },
  };
}
