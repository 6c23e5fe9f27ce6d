import {SECRET_NAMES} from '../../data/session/session.js';
import {startHttpProxy} from './httpProxy.js';
import {createTestDevice} from './testDevice.js';

/** A test device, signed in as `member`, behind its own HTTP proxy. */
export async function createReaderDevice(server, member) {
  const proxy = await startHttpProxy(server.url);
  const device = await createTestDevice(proxy.url);
  const closeDataLayer = device.close;
  await device.signIn(member);

  return Object.assign(device, {
    proxy,
    listAnnotations: () =>
      device.account.annotations.snapshot.getValue().listAnnotations(),
    /** Saves `change`, then waits for one attempt to send it. */
    async saveChange(change) {
      const {annotations, outbox} = device.account;
      await annotations.saveChange(change, 'Test change');
      await outbox.flush();
    },
    async syncChanges() {
      proxy.setMode('forward');
      await device.account.outbox.flush();
      await device.account.annotations.pullChanges();
    },
    /** Revokes the token on the server, and lets the device receive a 401. */
    async expireSession() {
      const token = await device.services.keychain.getSecret(
        SECRET_NAMES.token,
      );
      await server.request('POST', '/auth/logout', {token});
      proxy.setMode('forward');
      await Promise.allSettled([device.account?.api.get('/me')]);
    },
    close() {
      closeDataLayer();
      proxy.close();
    },
  });
}
