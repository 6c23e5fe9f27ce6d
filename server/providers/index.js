import {loadProviders} from './content.js';
import {createProviderDirectory} from './directory.js';
import {createProviderRoutes} from './routes.js';

export function createProvidersFeature(context) {
  const directory = createProviderDirectory(context);
  return {
    ...directory,
    routes: createProviderRoutes(directory),
    loadContent: () => loadProviders(context.db),
  };
}
