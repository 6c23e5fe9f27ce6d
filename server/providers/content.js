import shippedProviders from '@threefold/content/helpLines/providers.json' with {type: 'json'};
import {providerInputSchema} from '@threefold/rules/providers/schemas.js';
import {claimNewContent} from '../db/contentLedger.js';
import {providers} from './tables.js';

/** Inserts each shipped help line that this database has never loaded. */
export async function loadProviders(db) {
  await db.transaction(async (transaction) => {
    const keys = shippedProviders.map((provider) => provider.key);
    const newKeys = new Set(
      await claimNewContent(transaction, 'provider', keys),
    );
    const rows = shippedProviders
      .filter((provider) => newKeys.has(provider.key))
      .map((provider) => providerInputSchema.parse(provider));
    if (rows.length > 0) {
      await transaction.insert(providers).values(rows);
    }
  });
}
