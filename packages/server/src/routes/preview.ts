// Serves the browser preview, and the data folder's base map if it has one.
import path from 'node:path';
import express, { type Router } from 'express';
import { previewDir } from '../config/paths';

const NO_BASEMAP = { type: 'FeatureCollection', features: [] };

export function previewRoutes(dataDir: string): Router {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('app/'));
  router.get('/app/basemap.geojson', (_request, response) => {
    response.sendFile(
      'basemap.geojson',
      { root: path.resolve(dataDir) },
      error => {
        if (error && !response.headersSent) response.json(NO_BASEMAP);
      }
    );
  });
  router.use('/app', express.static(previewDir));
  return router;
}
