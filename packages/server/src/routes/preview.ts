// Serves the browser preview, and the data folder's base map if it has one.
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import express, { type Express, type RequestHandler } from 'express';
import { previewDir } from '../config/paths';
import { notConfigured } from '../services/errors';
import { Body } from '../middleware/body';

const NO_BASEMAP = { type: 'FeatureCollection', features: [] };

/** The build puts a hash of each asset's content in its name. */
const FOR_EVER = 'public, max-age=31536000, immutable';

function assetsIn(folder: string): RequestHandler<{ name: string }> {
  const loaded = new Map<string, Body>();
  return (request, response, next) => {
    const { name } = request.params;
    let asset = loaded.get(name);
    if (!asset) {
      if (!readdirSync(folder).includes(name)) return next();
      const bytes = readFileSync(path.join(folder, name));
      asset = new Body(bytes, FOR_EVER);
      loaded.set(name, asset);
    }
    asset.send(response.type(path.extname(name)));
  };
}

export function previewRoutes(dataDir: string): Express {
  const app = express().disable('etag').disable('x-powered-by');
  app.get('/', (_request, response) => response.redirect('app/'));
  app.get('/app/basemap.geojson', (_request, response) => {
    response.sendFile(
      'basemap.geojson',
      { root: path.resolve(dataDir) },
      error => {
        if (error && !response.headersSent) response.json(NO_BASEMAP);
      }
    );
  });
  app.use('/app', (_request, _response, next) => {
    if (existsSync(previewDir)) return next();
    throw notConfigured('The preview is not built. Run `npm run build`.');
  });
  app.get('/app/assets/:name', assetsIn(path.join(previewDir, 'assets')));
  app.use('/app', express.static(previewDir));
  return app;
}
