import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {listRoutes} from '../app.js';
import {connectDatabase} from '../db/connection.js';
import {createFeatures} from '../features.js';
import {createLogger} from '../logger.js';
import {createOpenApiDocument} from '../openApi.js';

const OUTPUT_FILE = new URL('../../docs/openapi.json', import.meta.url);

// The features are built only to list their routes: the pool never connects.
const context = {
  ...connectDatabase(),
  settings: {appSecret: randomUUID(), publicUrl: 'http://localhost'},
  logger: createLogger({level: 'silent'}),
  clock: {now: Date.now},
  gateways: {},
};
const routes = listRoutes(context, createFeatures(context));

await writeFile(
  OUTPUT_FILE,
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
console.log(`Wrote ${routes.length} operations to docs/openapi.json`);
