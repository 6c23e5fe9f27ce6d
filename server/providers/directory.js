import {
  providerInputSchema,
  VERIFICATION_LIFETIME_MONTHS,
} from '@threefold/rules/providers/schemas.js';
import {and, eq, lt} from 'drizzle-orm';
import moment from 'moment-timezone';
import {applyBulkEdit} from '../db/bulkEdit.js';
import {
  createNotFoundError,
  createValidationError,
  HttpError,
} from '../http/errors.js';
import {parseInput} from '../http/validation.js';
import {providers} from './tables.js';

const DAY_FORMAT = 'YYYY-MM-DD';
const MAX_UTC_OFFSET_HOURS = 14;

export function createProviderDirectory({db, clock}) {
  function listProviders({country} = {}) {
    return db
      .select()
      .from(providers)
      .where(country ? eq(providers.country, country) : undefined)
      .orderBy(providers.country, providers.position);
  }

  /** Returns the lines that are due for a new check, oldest check first. */
  function listStaleProviders() {
    const staleCutoffDate = moment
      .utc(clock.now())
      .subtract(VERIFICATION_LIFETIME_MONTHS, 'months')
      .format(DAY_FORMAT);
    return db
      .select()
      .from(providers)
      .where(lt(providers.verifiedAt, staleCutoffDate))
      .orderBy(providers.verifiedAt, providers.country, providers.position);
  }

  async function findProvider(id) {
    const [provider] = await db
      .select()
      .from(providers)
      .where(eq(providers.id, id));
    return provider ?? null;
  }

  function parseProvider(input) {
    const values = parseInput(providerInputSchema, input);
    const latestDay = moment(clock.now())
      .utcOffset(MAX_UTC_OFFSET_HOURS)
      .format(DAY_FORMAT);
    if (values.verifiedAt > latestDay) {
      throw createValidationError({
        verifiedAt: 'The day of the check cannot be in the future.',
      });
    }
    return values;
  }

  async function updateProvider(id, version, values) {
    const [provider] = await db
      .update(providers)
      .set({...values, version: version + 1})
      .where(and(eq(providers.id, id), eq(providers.version, version)))
      .returning();
    if (provider) {
      return provider;
    }
    if (!(await findProvider(id))) {
      throw createNotFoundError('This help line has been removed.');
    }
    throw new HttpError(
      409,
      'edit_conflict',
      'Someone else changed this help line while you were editing it.',
    );
  }

  /**
   * Inserts a line or, given `id`, updates it if its `version` is still current.
   * Throws a 400 with `fields`, a 404, or a 409 `edit_conflict`.
   */
  async function saveProvider({id, version, ...input}) {
    const values = parseProvider(input);
    if (id) {
      return updateProvider(id, version, values);
    }
    const [provider] = await db.insert(providers).values(values).returning();
    return provider;
  }

  /** Returns the removed line, or null if `id` does not exist. */
  async function removeProvider(id) {
    const [provider] = await db
      .delete(providers)
      .where(eq(providers.id, id))
      .returning();
    return provider ?? null;
  }

  return {
    listProviders,
    listStaleProviders,
    findProvider,
    parseProvider,
    saveProvider,
    removeProvider,
    importProviders: (getChangedRows) =>
      applyBulkEdit(db, providers, getChangedRows),
  };
}
