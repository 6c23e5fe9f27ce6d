/** Returns the one-time code in the text of `message`. */
function readCode(message) {
  return message.text.match(/\b\d{6}\b/)[0];
}

/** Waits for the next message to `recipient` in a stand-in gateway, and returns its code. */
export async function takeCode(gateway, recipient) {
  return readCode(await gateway.takeMessage(recipient));
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
