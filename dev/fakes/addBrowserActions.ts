import type { PlatformServices } from '@/platform';

/** Makes the share sheet a download, and opens links in a new tab. */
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
