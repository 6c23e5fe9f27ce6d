import {createTestClient} from '../../__tests__/support/testClient.js';
import {seedEditor} from './backOffice.js';
import {seedCircle} from './circle.js';
import {seedConversations} from './companion.js';
import {seedEnrollments} from './learn.js';
import {seedGames} from './play.js';
import {seedAnnotations} from './reader.js';
import {TEST_MEMBERS} from './testLogins.js';

/** Creates the test logins and their data on `server`, through its API. */
export async function seedSampleData(server) {
  const {signUpMember} = createTestClient(server.url);
  const [member, ...contacts] = await Promise.all(
    TEST_MEMBERS.map((login) => signUpMember(login)),
  );
  const seeders = [
    seedAnnotations,
    seedEnrollments,
    seedConversations,
    seedCircle,
    seedGames,
    seedEditor,
  ];
  for (const seedFeature of seeders) {
    await seedFeature({server, member, contacts});
  }
}
