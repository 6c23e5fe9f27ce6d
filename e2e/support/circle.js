import {connectMembers} from '../../__tests__/support/circle.js';

export const SHARED_PHONE = '+1 202 555 0142';

/** Signs up a contact of `member`, who shares `sharedPhone` if it is given. */
export async function addContact({server, member}, displayName, sharedPhone) {
  const contact = await server.signUpMember({displayName});
  const connectionId = await connectMembers(contact, member);
  await contact.put(`/circle/connections/${connectionId}`, {sharedPhone});
  return {...contact, connectionId};
}

/** Opens a new phone on the Circle tab, signed in as `member`. */
export async function openCircle(openPhone, member, contextOptions) {
  const phone = await openPhone(contextOptions);
  await phone.signIn(member);
  await phone.page.getByTestId('tabs.circle').click();
  await phone.page.getByTestId('circle.shareUsername').waitFor();
  return phone;
}
