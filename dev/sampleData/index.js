import {createTestClient} from '../../__tests__/support/testClient.js';
import {seedEditor} from './backOffice.js';
import {seedCircle} from './circle.js';
import {seedConversations} from './companion.js';
import {seedEnrollments} from './learn.js';
import {seedGames} from './play.js';
import {seedAnnotations} from './reader.js';
import {TEST_MEMBERS} from './testLogins.js';

const MEMBER_SEEDERS = [
  seedAnnotations,
  seedEnrollments,
  seedConversations,
  seedCircle,
  seedGames,
];

/** Gives `member` data in every feature, and connects the two `contacts`. */
export async function seedMemberData({server, member, contacts}) {
  for (const seedFeature of MEMBER_SEEDERS) {
    await seedFeature({server, member, contacts});
  }
}

/** Creates the test logins and their data on `server`, through its API. */
export async function seedSampleData(server) {
  const {signUpMember} = createTestClient(server.url);
  const [member, ...contacts] = await Promise.all(
    TEST_MEMBERS.map((login) => signUpMember(login)),
  );
  await seedMemberData({server, member, contacts});
  await seedEditor({server, contacts});
}
