import {EventEmitter, once} from 'node:events';

const MESSAGE_TIMEOUT_MS = 10_000;

/** A gateway that records what it is asked to send, and passes it to `onMessage`. */
export function createMessageRecorder(onMessage) {
  const messages = [];
  const takenMessages = new WeakSet();
  const events = new EventEmitter().setMaxListeners(0);
  const findUntakenMessage = (recipient) =>
    messages.find(
      (message) => message.to === recipient && !takenMessages.has(message),
    );

  return {
    messages,

    async send(message) {
      messages.push(message);
      onMessage(message);
      events.emit('message');
    },

    /** Resolves to the oldest message for `recipient` not yet taken, waiting for one. */
    async takeMessage(recipient) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      while (!findUntakenMessage(recipient)) {
        await once(events, 'message', {signal});
      }
      const message = findUntakenMessage(recipient);
      takenMessages.add(message);
      return message;
    },
  };
}
