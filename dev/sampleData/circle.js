import {connectMembers, sendRequest} from '../../__tests__/support/circle.js';

// 555-0100 to 555-0199 are reserved for fiction.
const MEMBER_PHONE = '+1 202 555 0117';
const CONTACT_PHONE = '+1 202 555 0142';

/** Connects `member` to both `contacts`, and exchanges numbers with the first. */
export async function seedCircle({member, contacts: [first, second]}) {
  const path = `/circle/connections/${await connectMembers(member, first)}`;
  await member.put(path, {sharedPhone: MEMBER_PHONE});
  await first.put(path, {sharedPhone: CONTACT_PHONE});
  await connectMembers(second, member);
  await sendRequest(member, 'naomi');
}
