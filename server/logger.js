import pino from 'pino';

function getStackFrames({stack = '', message}) {
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) {
    return [];
  }
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

/**
 * Describes `error` without its message: Drizzle, PostgreSQL, SMTP and AI
 * provider errors all quote their input, which can be a member's private text.
 */
function serializeError(error) {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    status: error.statusCode ?? error.responseCode,
    stack: getStackFrames(error),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error as `logger.error({error}, 'fixed description')`. */
export function createLogger({level = 'info', destination} = {}) {
  return pino(
    {level, serializers: {error: serializeError, err: serializeError}},
    destination ?? pino.destination({sync: false}),
  );
}
