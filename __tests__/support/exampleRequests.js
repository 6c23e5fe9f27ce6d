import {randomUUID} from 'node:crypto';
import {createGameBody, dealQuestions} from './games.js';

/** A valid value for every parameter and field that any route takes, by name. */
export async function createExampleValues(member, overrides) {
  const now = new Date().toISOString();
  return {
    ...createGameBody(await dealQuestions(member)),
    book: 'Habakkuk',
    chapter: 2,
    code: '000000',
    colour: 'pink',
    completedAt: now,
    confirmation: 'DELETE',
    connectionId: randomUUID(),
    country: 'GB',
    dimension: 'god',
    displayName: 'Example',
    editId: randomUUID(),
    email: member.email,
    newPassword: member.password,
    pace: 'daily',
    password: member.password,
    phone: '+12025550199',
    q: 'shigionoth',
    references: ['Habakkuk 2:4'],
    answer: 'An example answer',
    text: 'An example text',
    topicType: 'free',
    translation: 'KJV',
    updatedAt: now,
    username: 'example_name',
    verse: 4,
    ...overrides,
  };
}

function pickValues(schema, values) {
  const names = Object.keys(schema.shape).filter((name) => name in values);
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

export function formatRoute({method, path}) {
  return `${method.toUpperCase()} ${path}`;
}

/** Calls `route` with those of `values` that its path and schemas name. */
export function callRoute(server, route, {token, values}) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(values[name]),
  );
  const query = route.query
    ? `?${new URLSearchParams(pickValues(route.query, values))}`
    : '';
  return server.request(route.method, path + query, {
    token,
    body: route.body && pickValues(route.body, values),
  });
}
