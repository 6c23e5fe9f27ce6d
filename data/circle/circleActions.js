import {CIRCLE_QUERY_KEY} from './circleQuery.js';

const LIST_NAMES = ['connections', 'incoming', 'sent', 'blocked'];

/**
 * Each action patches the cached Circle as well as refetching it, so that a
 * blocked contact leaves the offline crisis panel even if the refetch fails.
 */
export function createCircleActions({api, queryClient, serverClock}) {
  function refetchCircle() {
    return queryClient.invalidateQueries({queryKey: CIRCLE_QUERY_KEY});
  }

  function patchList(listName, updateRows) {
    queryClient.setQueryData(
      CIRCLE_QUERY_KEY,
      (circle) =>
        circle && {...circle, [listName]: updateRows(circle[listName])},
    );
  }

  function patchConnection(id, changes) {
    patchList('connections', (rows) =>
      rows.map((row) => (row.id === id ? {...row, ...changes} : row)),
    );
  }

  async function applyResponse(request, patchCache) {
    try {
      patchCache(await request);
    } finally {
      // A refusal usually means that the cached row is out of date.
      refetchCircle();
    }
  }

  function removeRowAfter(request, id) {
    return applyResponse(request, () =>
      LIST_NAMES.forEach((listName) =>
        patchList(listName, (rows) => rows.filter((row) => row.id !== id)),
      ),
    );
  }

  return {
    /** Resolves to the server's neutral message. */
    async sendRequest(username) {
      const {message} = await api.post('/circle/requests', {username});
      await refetchCircle();
      return message;
    },
    acceptRequest: (id) =>
      removeRowAfter(api.post(`/circle/requests/${id}/accept`), id),
    declineRequest: (id) =>
      removeRowAfter(api.post(`/circle/requests/${id}/decline`), id),
    cancelRequest: (id) =>
      removeRowAfter(api.post(`/circle/requests/${id}/cancel`), id),
    removeConnection: (id) =>
      removeRowAfter(api.post(`/circle/connections/${id}/remove`), id),
    blockMember: (id) =>
      removeRowAfter(api.post(`/circle/links/${id}/block`), id),
    unblockMember: (id) =>
      removeRowAfter(api.delete(`/circle/blocks/${id}`), id),
    updateContact: (id, changes) =>
      applyResponse(api.put(`/circle/connections/${id}`, changes), () =>
        patchConnection(id, changes),
      ),
    sendAlert: ({id, connectionId}) =>
      applyResponse(
        api.post('/circle/alerts', {id, connectionId}),
        (sentAlert) => patchConnection(connectionId, {sentAlert}),
      ),

    /** Closes the banner at once, also offline. A refetch restores it if the request failed. */
    async markAlertSeen({id, receivedAlert}) {
      const readAt = new Date(serverClock.now()).toISOString();
      patchConnection(id, {receivedAlert: {...receivedAlert, readAt}});
      await api.post(`/circle/alerts/${receivedAlert.id}/read`);
      await refetchCircle();
    },
  };
}
