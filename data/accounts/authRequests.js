/** The requests of a signed-out member. `deviceName` labels the new session. */
export function createAuthRequests({publicApi, session}, deviceName) {
  async function startSession(path, values) {
    await session.startSession(
      await publicApi.post(path, {...values, deviceName}),
    );
  }

  return {
    signUp: (values) => startSession('/auth/signup', values),
    signIn: (values) => startSession('/auth/login', values),
    requestSignInCode: (recipient) =>
      publicApi.post('/auth/login/code', recipient),
    signInWithCode: (values) => startSession('/auth/login/confirm', values),
    requestResetCode: (recipient) =>
      publicApi.post('/auth/password-reset/code', recipient),
    resetPassword: (values) =>
      startSession('/auth/password-reset/confirm', values),
  };
}
