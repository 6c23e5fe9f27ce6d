import {STATUS_CODES} from 'node:http';
import {createDocument} from 'zod-openapi';
import {errorSchema} from './http/errors.js';

const errorComponent = errorSchema.meta({id: 'Error'});

function describeJson(schema) {
  return {'application/json': {schema}};
}

function describeOperation(route) {
  const status = route.status ?? 200;
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{bearerToken: []}],
    requestParams: {
      ...(route.params && {path: route.params}),
      ...(route.query && {query: route.query}),
    },
    ...(route.body && {
      requestBody: {required: true, content: describeJson(route.body)},
    }),
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        ...(route.response && {content: describeJson(route.response)}),
      },
      default: {description: 'Error', content: describeJson(errorComponent)},
    },
  };
}

/** Returns the OpenAPI 3.1 document for `routes`, built from their own schemas. */
export function createOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Threefold API', version: '1.0.0'},
    components: {
      securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
    },
    paths,
  });
}
