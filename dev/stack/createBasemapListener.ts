import type { RequestListener } from 'node:http';

import type { Basemap } from '../map/basemap/basemap';
import { createTileRenderer } from '../map/tiles/createTileRenderer';
import { readWorldOutlines } from '../map/tiles/readWorldOutlines';

const TILE_PATH = /^\/(\d{1,2})\/(\d+)\/(\d+)$/;

/** Serves `GET /{zoom}/{column}/{row}` to the preview's map. */
export function createBasemapListener(basemap: Basemap): RequestListener {
  const world = readWorldOutlines();
  const renderTile = createTileRenderer({
    features: [...world.features, ...basemap.features],
    labels: [...world.labels, ...basemap.labels],
  });
  return (request, response) => {
    const match = TILE_PATH.exec(request.url ?? '');
    if (!match) {
      response.writeHead(404).end();
      return;
    }
    const [zoom, column, row] = match.slice(1).map(Number);
    response
      .writeHead(200, {
        'Content-Type': 'application/json',
        'Access-Control-Allow-Origin': '*',
      })
      .end(JSON.stringify(renderTile({ zoom, column, row })));
  };
}
