import moment from 'moment-timezone';
import {z} from 'zod';

const TIMESTAMP_MESSAGE = 'Give a time such as 2027-01-31T09:30:00Z.';
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

// Lower case is how PostgreSQL returns a UUID, so ids compare equal as strings.
export const idSchema = z.guid('This is not a valid id.').toLowerCase();

/** An ISO 8601 time with an offset, from 1970 to 9999. It stays a string. */
export const timestampSchema = z.iso
  .datetime({offset: true, error: TIMESTAMP_MESSAGE})
  .refine((text) => {
    const timeMs = Date.parse(text);
    return timeMs >= 0 && timeMs <= MAX_TIMESTAMP_MS;
  }, TIMESTAMP_MESSAGE);

const TIME_ZONE_MESSAGE = 'Give a time zone such as Europe/London.';
const TIME_ZONE_NAMES = new Set(moment.tz.names());

export const timeZoneSchema = z
  .string(TIME_ZONE_MESSAGE)
  .refine((name) => TIME_ZONE_NAMES.has(name), TIME_ZONE_MESSAGE);
