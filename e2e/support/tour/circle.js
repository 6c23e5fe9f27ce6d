import {
  createIncomingRequest,
  getCircle,
} from '../../../__tests__/support/circle.js';

const LONG_NAME = 'Maria-Magdalena Oluwaseun Featherstone';

export async function tourCircle({driver, server, member, contacts}) {
  const requester = await server.signUpMember({displayName: LONG_NAME});
  await createIncomingRequest(requester, member);

  await driver.openScreen('tabs.circle', 'circle.connection');
  await driver.visitSheet('circle.add', 'addContact');
  await driver.openScreen('circle.connection', 'contact');
  await driver.visitSheet('contact.shareNumber', 'shareNumber');
  await driver.visitPopup('contact.remove');
  await driver.pressControls('contact.back', 'circle.refresh');

  await driver.openScreen('circle.tabs.sent', 'circle.sent');
  await driver.openScreen('circle.tabs.incoming', 'circle.incoming');
  await driver.openScreen('circle.incoming.block', 'confirmPopup');
  await driver.pressControls('confirmPopup.confirm');
  await driver.openScreen('circle.blockedPeople', 'blockedPeople');
  await driver.visitPopup('blockedPeople.unblock');
  await driver.pressControls('blockedPeople.back', 'circle.tabs.connections');

  const {connections} = await getCircle(contacts[0]);
  await contacts[0].post('/circle/alerts', {connectionId: connections[0].id});
  await driver.openScreen('circle.refresh', 'alertBanner');
}
