const HTTP_TIMEOUT_MS = 20_000;

function createHttpSmsGateway({url, token}) {
  return {
    async send({to, text}) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        body: JSON.stringify({to, text}),
        redirect: 'error',
        signal: AbortSignal.timeout(HTTP_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const error = new Error(
          `SMS_HTTP_URL returned status ${response.status}`,
        );
        throw Object.assign(error, {statusCode: response.status});
      }
    },
  };
}

function createEmailSmsGateway({domain}, mail) {
  return {
    send: ({to, text}) =>
      mail.send({
        to: `${to.replace('+', '')}@${domain}`,
        subject: 'Threefold',
        text,
      }),
  };
}

/** Returns `{send({to, text})}`, where `to` is an E.164 number. */
export function createSmsGateway(smsSettings, mail) {
  return smsSettings.transport === 'http'
    ? createHttpSmsGateway(smsSettings)
    : createEmailSmsGateway(smsSettings, mail);
}
