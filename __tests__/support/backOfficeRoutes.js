import {randomUUID} from 'node:crypto';
import {createDraft} from './backOfficeContent.js';

/** Returns `{method, path}` for each route of an Express `router`, at any depth. */
export function listRouterRoutes(router) {
  return router.stack.flatMap(({route, handle}) => {
    if (!route) {
      return handle.stack ? listRouterRoutes(handle) : [];
    }
    const [method] = Object.keys(route.methods);
    return [route.path]
      .flat()
      .map((path) => ({method: method.toUpperCase(), path}));
  });
}

async function findRowId({features}, path) {
  if (path.startsWith('/trivia/:id')) {
    const filter = {search: ''};
    const page = {limit: 1, offset: 0};
    return (await features.trivia.searchQuestions(filter, page))[0].id;
  }
  if (path.startsWith('/providers/:id')) {
    return (await features.providers.listProviders())[0].id;
  }
  return randomUUID();
}

/** Returns parameters for `path` that address stored rows, so its handler runs. */
export async function createPathParameters(server, editor, path) {
  if (!path.includes(':planId')) {
    return {kind: 'trivia', id: await findRowId(server, path)};
  }
  const {id: planId} = await createDraft(editor, {writtenDays: [1]});
  const {lessons} = await server.features.plans.getPlanWithLessons(planId);
  return {planId, lessonId: lessons[0].id, day: '2'};
}

export function listParameterNames(path) {
  return path.match(/(?<=:)\w+/g) ?? [];
}

export function formatPath(path, parameters) {
  return path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(parameters[name]),
  );
}
