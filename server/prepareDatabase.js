import {connectDatabase} from './db/connection.js';
import {migrateDatabase} from './db/migrate.js';
import {createFeatures} from './features.js';

/**
 * Migrates the database and loads each feature's content. It has its own pool,
 * without query timeouts, and so its own instances of the features.
 */
export async function prepareDatabase({settings, gateways, clock, logger}) {
  const {db, pool} = connectDatabase(settings.databaseUrl, {logger});
  try {
    const features = createFeatures({
      db,
      pool,
      settings,
      gateways,
      clock,
      logger,
    });
    await migrateDatabase(pool, async () => {
      for (const feature of Object.values(features)) {
        await feature.loadContent?.();
      }
    });
  } finally {
    await pool.end();
  }
}
