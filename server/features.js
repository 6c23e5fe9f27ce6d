import {createAccountsFeature} from './accounts/index.js';
import {createAnnotationsFeature} from './annotations/index.js';
import {createBackOfficeFeature} from './backOffice/index.js';
import {createCircleFeature} from './circle/index.js';
import {createCompanionFeature} from './companion/index.js';
import {createPlansFeature} from './plans/index.js';
import {createProvidersFeature} from './providers/index.js';
import {createScriptureFeature} from './scripture/index.js';
import {createTriviaFeature} from './trivia/index.js';

/** Returns the features by name, each after those that it depends on. */
export function createFeatures(context) {
  const scripture = createScriptureFeature(context);
  const providers = createProvidersFeature(context);
  const annotations = createAnnotationsFeature(context, {scripture});
  const plans = createPlansFeature(context, {scripture});
  const trivia = createTriviaFeature(context, {scripture});
  const circle = createCircleFeature(context);
  const companion = createCompanionFeature(context, {scripture, plans});
  const accounts = createAccountsFeature(context, {
    hasTranslation: scripture.hasTranslation,
    memberDataFeatures: [annotations, plans, trivia, circle, companion],
  });
  const backOffice = createBackOfficeFeature(context, {
    scripture,
    plans,
    trivia,
    providers,
    companion,
  });
  return {
    scripture,
    providers,
    annotations,
    plans,
    trivia,
    circle,
    companion,
    accounts,
    backOffice,
  };
}
