import {providerInputSchema} from '@threefold/rules/providers/schemas.js';
import {Router} from 'express';
import {createNotFoundError} from '../../http/errors.js';
import {isNewDuplicate} from '../duplicates.js';
import {LABELS} from '../labels.js';
import {createMatchKey, normalizeLine} from '../text.js';
import {
  getFormState,
  handleSubmission,
  parseFields,
  parseId,
  parseVersion,
  readFilters,
  readForm,
} from '../web/forms.js';
import {paginateItems} from '../web/pagination.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {getProviderKey} from './providerSheet.js';
import {completeWebAddress, splitWebAddresses} from './webAddresses.js';

const FORM_FIELDS = [...Object.keys(providerInputSchema.shape), 'version'];

function filterProviders(providers, {search, country}) {
  const searchKey = createMatchKey(search);
  const getCountryName = (provider) => LABELS.countries[provider.country];
  return providers
    .filter(
      (provider) =>
        (!country || provider.country === country) &&
        createMatchKey(provider.name + provider.phone).includes(searchKey),
    )
    .sort((first, second) =>
      getCountryName(first).localeCompare(getCountryName(second)),
    );
}

export function createProviderPages({providers}) {
  async function getProvider(id) {
    const provider = await providers.findProvider(parseId(id));
    if (!provider) {
      throw createNotFoundError('This help line has been removed.');
    }
    return provider;
  }

  async function parseProvider(form, id) {
    const input = {
      ...form,
      url: completeWebAddress(form.url),
      sources: splitWebAddresses(form.sources),
    };
    const isDuplicate = isNewDuplicate({
      values: form,
      ownId: id,
      storedRows: await providers.listProviders(),
      getKey: getProviderKey,
    });
    return parseFields(providerInputSchema, input, {
      ...(!form.country && {country: 'Choose a country.'}),
      ...(isDuplicate && {
        name: 'This country already has a help line with that name.',
      }),
    });
  }

  async function showList(request, response) {
    const form = readFilters(request, ['search', 'country', 'status']);
    const staleProviders = await providers.listStaleProviders();
    const candidates =
      form.status === 'due' ? staleProviders : await providers.listProviders();
    renderPage(response, 'providers/list', {
      form,
      page: paginateItems(request, filterProviders(candidates, form)),
      staleIds: new Set(staleProviders.map(({id}) => id)),
    });
  }

  async function showForm(request, response, error) {
    const {id} = request.params;
    const provider = id && (await getProvider(id));
    renderPage(response, 'providers/provider', {
      provider,
      ...getFormState({
        storedForm: provider
          ? {...provider, sources: provider.sources.join('\n')}
          : readFilters(request, ['country']),
        typedForm: readForm(request.body, FORM_FIELDS),
        error,
      }),
    });
  }

  async function saveProvider(request, response) {
    const id = request.params.id && parseId(request.params.id);
    const form = readForm(request.body, FORM_FIELDS, normalizeLine);
    const {country} = await providers.saveProvider({
      ...(await parseProvider(form, id)),
      id,
      version: parseVersion(form.version),
    });
    await redirectWithNotice(
      response,
      `/admin/providers?country=${country}`,
      'Help line saved.',
    );
  }

  const router = Router();
  const formPaths = ['/providers/new', '/providers/:id'];
  router.get('/providers', showList);
  router.get(formPaths, (request, response) => showForm(request, response));
  router.post(formPaths, handleSubmission(showForm, saveProvider));
  router.post('/providers/:id/remove', async (request, response) => {
    const {id, country} = await getProvider(request.params.id);
    await providers.removeProvider(id);
    await redirectWithNotice(
      response,
      `/admin/providers?country=${country}`,
      'Help line removed.',
    );
  });
  return router;
}
