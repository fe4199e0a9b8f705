import { useEffect, useState } from 'react';

import type { Tile, TileAddress } from './tileFormat';

export interface LoadedTile extends TileAddress, Tile {
  url: string;
}

const EMPTY_TILE: Tile = { paths: {}, labels: [] };
const tileRequestsByUrl = new Map<string, Promise<LoadedTile>>();

function loadTile(
  basemapUrl: string,
  address: TileAddress,
): Promise<LoadedTile> {
  const url = `${basemapUrl}/${address.zoom}/${address.column}/${address.row}`;
  const request =
    tileRequestsByUrl.get(url) ??
    fetch(url)
      .then((response) => response.json() as Promise<Tile>)
      .catch(() => {
        // A failed request is evicted from `tileRequestsByUrl`, so the next viewport change retries
        // it.
        tileRequestsByUrl.delete(url);
        return EMPTY_TILE;
      })
      .then((tile) => ({ ...address, ...tile, url }));
  tileRequestsByUrl.set(url, request);
  return request;
}

/** Returns the previous tiles until every tile of `addresses` has loaded. */
export function useTiles(
  basemapUrl: string,
  addresses: TileAddress[],
): { tiles: LoadedTile[]; isLoading: boolean } {
  const addressesJson = JSON.stringify(addresses);
  const [loaded, setLoaded] = useState({
    addressesJson: '',
    tiles: [] as LoadedTile[],
  });

  useEffect(() => {
    let isCurrent = true;
    const requests = (JSON.parse(addressesJson) as TileAddress[]).map(
      (address) => loadTile(basemapUrl, address),
    );
    void Promise.all(requests).then((tiles) => {
      if (isCurrent) setLoaded({ addressesJson, tiles });
    });
    return () => {
      isCurrent = false;
    };
  }, [basemapUrl, addressesJson]);

  return {
    tiles: loaded.tiles,
    isLoading: loaded.addressesJson !== addressesJson,
  };
}
