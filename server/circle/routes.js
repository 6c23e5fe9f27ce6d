import {setTimeout} from 'node:timers/promises';
import {
  alertInputSchema,
  circleRequestSchema,
  contactSettingsSchema,
} from '@threefold/rules/circle/schemas.js';
import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {markAlertRead, sendAlert} from './alerts.js';
import {blockMember, unblockMember} from './blocks.js';
import {removeConnection, updateContactSettings} from './connections.js';
import {acceptRequest, declineRequest} from './incomingRequests.js';
import {getCircle} from './overview.js';
import {alertSchema, circleSchema} from './responses.js';
import {createSentRequests} from './sentRequests.js';

const NEUTRAL_REQUEST_MESSAGE = 'Request sent if that user exists';
// Delivering a request takes longer than dropping one, which this floor hides.
const MIN_REQUEST_DURATION_MS = 100;

const ROW_ACTION_ROUTE = {
  method: 'post',
  access: 'member',
  params: z.object({id: idSchema}),
  status: 204,
};

export function createCircleRoutes(context) {
  const {sendRequest, cancelRequest} = createSentRequests(context);
  return [
    {
      method: 'get',
      path: '/circle',
      summary: 'List connections with their latest alerts, requests and blocks',
      access: 'member',
      response: circleSchema,
      handler: ({userId}) => getCircle(context, userId),
    },
    {
      method: 'post',
      path: '/circle/requests',
      summary: 'Ask to connect. The response is the same for every username',
      access: 'member',
      body: circleRequestSchema,
      response: z.object({message: z.string()}),
      status: 202,
      async handler({userId, body}) {
        await Promise.all([
          sendRequest(userId, body.username),
          setTimeout(MIN_REQUEST_DURATION_MS),
        ]);
        return {message: NEUTRAL_REQUEST_MESSAGE};
      },
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/requests/:id/accept',
      summary: 'Accept an incoming request',
      handler: ({userId, params}) => acceptRequest(context, userId, params.id),
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/requests/:id/decline',
      summary: 'Decline an incoming request without telling its sender',
      handler: ({userId, params}) => declineRequest(context, userId, params.id),
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/requests/:id/cancel',
      summary: 'Cancel a sent request',
      handler: ({userId, params}) => cancelRequest(userId, params.id),
    },
    {
      ...ROW_ACTION_ROUTE,
      method: 'put',
      path: '/circle/connections/:id',
      summary: 'Change the settings for a contact',
      body: contactSettingsSchema,
      handler: ({userId, params, body}) =>
        updateContactSettings(context, userId, params.id, body),
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/connections/:id/remove',
      summary: 'Remove a connection for both members',
      handler: ({userId, params}) =>
        removeConnection(context, userId, params.id),
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/links/:id/block',
      summary: 'Block the member behind an incoming request or a connection',
      handler: ({userId, params}) => blockMember(context, userId, params.id),
    },
    {
      ...ROW_ACTION_ROUTE,
      method: 'delete',
      path: '/circle/blocks/:id',
      summary: 'Unblock a member',
      handler: ({userId, params}) => unblockMember(context, userId, params.id),
    },
    {
      method: 'post',
      path: '/circle/alerts',
      summary: 'Ask a contact for support',
      access: 'member',
      body: alertInputSchema,
      response: alertSchema,
      handler: ({userId, body}) => sendAlert(context, userId, body),
    },
    {
      ...ROW_ACTION_ROUTE,
      path: '/circle/alerts/:id/read',
      summary: 'Mark a received alert as seen',
      handler: ({userId, params}) => markAlertRead(context, userId, params.id),
    },
  ];
}
