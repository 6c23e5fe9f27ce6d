import moment from 'moment';

/** The requests with which a signed-in member manages the account. */
export function createAccountRequests(session, {api, outbox, services}) {
  const storeUser = async (request) => session.updateUser(await request);

  return {
    changeEmail: (values) => storeUser(api.put('/me/email', values)),
    requestEmailCode: () => api.post('/me/email/code'),
    confirmEmail: (values) => storeUser(api.post('/me/email/confirm', values)),
    changePhone: (values) => storeUser(api.put('/me/phone', values)),
    removePhone: () => storeUser(api.delete('/me/phone')),
    requestPhoneCode: (values) => api.post('/me/phone/code', values),
    confirmPhone: (values) => storeUser(api.post('/me/phone/confirm', values)),
    changePassword: (values) => api.put('/me/password', values),
    resetPassword: (values) =>
      storeUser(api.post('/me/password/reset', values)),
    signOutDevice: (sessionId) => api.delete(`/me/sessions/${sessionId}`),
    signOutOtherDevices: () => api.delete('/me/sessions'),

    async exportData() {
      await outbox.flush();
      const data = await api.get('/account/export');
      await services.share.shareFile({
        fileName: `threefold-${moment(data.exportedAt).format('YYYY-MM-DD')}.json`,
        mimeType: 'application/json',
        contents: JSON.stringify(data, null, 2),
      });
    },

    async signOut() {
      // Signing out must work offline. The phone discards its token either way,
      // and a session that the server still lists can be ended from any device.
      api.post('/auth/logout').catch(() => {});
      await session.endSession('signed_out');
    },

    async deleteAccount(values) {
      await api.delete('/account', values);
      await session.endSession('account_deleted');
    },
  };
}
