import {HttpError} from '../../http/errors.js';
import {LABELS} from '../labels.js';
import {
  CellError,
  createChoiceReader,
  readText,
} from '../spreadsheets/cells.js';
import {createDateReader} from '../spreadsheets/dateCells.js';
import {ID_COLUMN} from '../spreadsheets/idColumn.js';
import {createMatchKey, formatList} from '../text.js';
import {describePhoneCorruption} from './phoneCorruption.js';
import {completeWebAddress, splitWebAddresses} from './webAddresses.js';

const DEFAULTS = {topic: 'general', hours: null, url: null};

function readHours(cell) {
  const text = readText(cell);
  // Excel converts a typed "24/7" to a date, and saves that to a CSV file.
  if (/^(?:24-Jul|Jul-24|(?:24[/.]0?7|0?7\/24)[/.]\d{4}$)/i.test(text)) {
    throw new CellError(
      'The spreadsheet turned 24/7 into a date. Write “24 hours” instead.',
    );
  }
  return text || null;
}

const NAME_COLUMN = {
  name: 'name',
  heading: 'Name',
  aliases: ['Help line', 'Provider'],
  isRequired: true,
  hint: 'The name that members see',
  width: 44,
  readCell: readText,
};

const COLUMNS = [
  {
    name: 'country',
    heading: 'Country',
    aliases: ['Country code'],
    isRequired: true,
    hint: 'Its name or two-letter code, such as Kenya or KE',
    readCell: createChoiceReader(LABELS.countries, {
      expected: 'the country’s English name or code, such as Kenya or KE',
      aliases: {
        UK: 'GB',
        'Great Britain': 'GB',
        USA: 'US',
        'United States of America': 'US',
      },
    }),
    formatValue: (country) => LABELS.countries[country],
  },
  NAME_COLUMN,
  {
    name: 'kind',
    heading: 'Kind',
    aliases: ['Type'],
    isRequired: true,
    hint: formatList(Object.values(LABELS.providerKinds), 'disjunction'),
    readCell: createChoiceReader(LABELS.providerKinds, {
      aliases: {Counseling: 'counselling', Helpline: 'hotline'},
    }),
    formatValue: (kind) => LABELS.providerKinds[kind],
  },
  {
    name: 'topic',
    heading: 'Topic',
    hint: 'Suicide, Abuse, Children or General. A new line without one is General.',
    readCell: createChoiceReader(LABELS.providerTopics),
    formatValue: (topic) => LABELS.providerTopics[topic],
  },
  {
    name: 'phone',
    heading: 'Phone',
    aliases: ['Phone number', 'Telephone', 'Tel'],
    isRequired: true,
    hint: 'As it is dialled, such as 0808 2000 247. Format this column as Text.',
    readCell: (cell) => (typeof cell === 'number' ? cell : readText(cell)),
  },
  {
    name: 'hours',
    heading: 'Hours',
    aliases: ['Opening hours'],
    hint: 'Such as 24 hours, or Mon–Fri 9am–5pm',
    readCell: readHours,
  },
  {
    name: 'url',
    heading: 'Website',
    aliases: ['Web address'],
    hint: 'The help line’s own web address',
    width: 36,
    readCell: (cell) => completeWebAddress(readText(cell)) || null,
  },
  {
    name: 'verifiedAt',
    heading: 'Last checked',
    aliases: ['Checked', 'Checked on', 'Verified', 'Verified on'],
    isRequired: true,
    hint: 'The day you checked the number, such as 31 January 2027',
    createCellReader: createDateReader,
  },
  {
    name: 'sources',
    heading: 'Sources',
    aliases: ['Source'],
    isRequired: true,
    hint: 'The web pages that show the number, with a space between them',
    width: 50,
    readCell: (cell) => splitWebAddresses(readText(cell)),
    formatValue: (sources) => sources.join(' '),
  },
  ID_COLUMN,
];

/** Two help lines with the same key are duplicates. */
export function getProviderKey({country, name}) {
  return `${country} ${createMatchKey(name)}`;
}

export function createProviderSheet({providers}) {
  function findFieldErrors(values) {
    try {
      providers.parseProvider({
        ...values,
        topic: values.topic ?? DEFAULTS.topic,
      });
      return {};
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      // A path such as "sources.1" belongs to the column "sources".
      return Object.fromEntries(
        Object.entries(error.fields).map(([path, message]) => [
          path.split('.')[0],
          message,
        ]),
      );
    }
  }

  function validateValues({phone = '', ...cellValues}) {
    const values = {...cellValues, phone: String(phone)};
    const phoneCorruption =
      values.country && describePhoneCorruption(phone, values.country);
    const errors = {
      ...findFieldErrors(values),
      ...(phoneCorruption && {phone: phoneCorruption}),
    };
    return {values, errors};
  }

  return {
    kind: 'providers',
    title: 'Help lines',
    noun: 'help line',
    fileName: 'threefold-help-lines',
    columns: COLUMNS,
    defaults: DEFAULTS,
    keyColumn: NAME_COLUMN,
    getKey: getProviderKey,
    createValidator: () => validateValues,
    listRows: () => providers.listProviders(),
    importRows: (getChangedRows) => providers.importProviders(getChangedRows),
  };
}
