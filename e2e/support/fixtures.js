import {test as baseTest, expect} from '@playwright/test';
import {startTestServer} from '../../__tests__/support/testServer.js';
import {serveBuiltPreview} from '../../dev/preview/builtPreview.js';
import {createPhone} from './phone.js';

export {expect};

export const test = baseTest.extend({
  /** The argument of `startTestServer`; set it with `test.use`. */
  serverOptions: [{}, {scope: 'worker', option: true}],

  server: [
    async ({serverOptions}, provide) => {
      const server = await startTestServer(serverOptions);
      await provide(server);
      await server.close();
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({server}, provide) => {
      const preview = await serveBuiltPreview(server.url);
      await provide(preview.url);
      await preview.close();
    },
    {scope: 'worker'},
  ],

  /** Opens a new installation. The test fails if its console is not clean. */
  async openPhone({browser, server, previewUrl}, provide) {
    const phones = [];
    await provide(async (contextOptions) => {
      const phone = await createPhone({browser, previewUrl, contextOptions});
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    server.clock.reset();
    expect(phones.flatMap((phone) => phone.consoleProblems)).toEqual([]);
  },

  async member({server}, provide) {
    await provide(await server.signUpMember({displayName: 'Grace'}));
  },

  /** A phone on Home, signed in as `member`. */
  async phone({openPhone, member}, provide) {
    const phone = await openPhone();
    await phone.signIn(member);
    await provide(phone);
  },
});
