import {z} from 'zod';
import {countrySchema} from '../countries.js';

export const PROVIDER_KINDS = ['hotline', 'counselling', 'pastoral'];
export const PROVIDER_TOPICS = ['suicide', 'abuse', 'children', 'general'];
const MAX_PROVIDER_NAME_LENGTH = 120;
const MAX_PROVIDER_HOURS_LENGTH = 120;
const MAX_PROVIDER_SOURCES = 10;
export const VERIFICATION_LIFETIME_MONTHS = 6;

const MAX_URL_LENGTH = 500;
const NAME_MESSAGE = 'Enter the name of the help line.';
const PHONE_MESSAGE =
  'Enter the number in digits as it is dialled, such as 0808 2000 247.';
const URL_MESSAGE = 'Enter a web address that starts with https://.';
const SOURCES_MESSAGE = 'Give the address of a page that shows this number.';

// Short codes such as 988 and 116 123 are outside numbering plans, so the
// number is stored as typed and only its characters are checked.
const providerPhoneSchema = z
  .string(PHONE_MESSAGE)
  .trim()
  .regex(/^[+*#]?[\d ().-]{2,30}$/, {error: PHONE_MESSAGE, abort: true})
  .regex(/\d\D*\d/, PHONE_MESSAGE);

const webAddressSchema = z
  .url({protocol: /^https?$/, error: URL_MESSAGE})
  .max(MAX_URL_LENGTH, `Use at most ${MAX_URL_LENGTH} characters.`);

/** Wraps `schema` so that a missing or blank value becomes null. */
function allowBlank(schema) {
  return z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** What an editor enters for a help line. */
export const providerInputSchema = z.object({
  country: countrySchema,
  name: z
    .string(NAME_MESSAGE)
    .trim()
    .min(1, NAME_MESSAGE)
    .max(
      MAX_PROVIDER_NAME_LENGTH,
      `Use at most ${MAX_PROVIDER_NAME_LENGTH} characters.`,
    ),
  kind: z.enum(PROVIDER_KINDS, 'Choose hotline, counselling or pastoral.'),
  topic: z.enum(PROVIDER_TOPICS, 'Choose suicide, abuse, children or general.'),
  phone: providerPhoneSchema,
  hours: allowBlank(
    z
      .string()
      .max(
        MAX_PROVIDER_HOURS_LENGTH,
        `Use at most ${MAX_PROVIDER_HOURS_LENGTH} characters.`,
      ),
  ),
  url: allowBlank(webAddressSchema),
  verifiedAt: z.iso
    .date('Enter the day of the check, such as 2027-01-31.')
    .refine((day) => day >= '2000', 'Enter a day in 2000 or later.'),
  sources: z
    .array(webAddressSchema, SOURCES_MESSAGE)
    .min(1, SOURCES_MESSAGE)
    .max(MAX_PROVIDER_SOURCES, `Give at most ${MAX_PROVIDER_SOURCES} sources.`),
});
