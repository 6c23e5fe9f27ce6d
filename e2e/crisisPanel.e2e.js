import {addContact, openCircle, SHARED_PHONE} from './support/circle.js';
import {expect, test} from './support/fixtures.js';

const SMALL_VIEWPORT = {width: 320, height: 640};

async function openPanel(page) {
  await page.getByTestId('circle.getHelp').click();
  await expect(page.getByTestId('emergencyCall')).toBeInViewport({ratio: 1});
  return page.getByTestId('crisisPanel');
}

test('offline after a relaunch, it dials a contact, a help line and emergency services', async ({
  server,
  member,
  openPhone,
}) => {
  await addContact({server, member}, 'Ruth', SHARED_PHONE);
  const phone = await openCircle(openPhone, member);
  await phone.setOffline(true);
  await phone.relaunchApp();
  await phone.page.getByTestId('tabs.circle').click();
  const panel = await openPanel(phone.page);
  await panel.getByRole('button', {name: 'Call Ruth'}).click();
  await panel.getByTestId('helpLine.call').first().click();
  await panel.getByTestId('emergencyCall').click();
  expect(await phone.getDeviceCalls('dialNumber')).toEqual([
    SHARED_PHONE,
    '988',
    '911',
  ]);
});

test('a long Circle is folded so that a help line is in view on a small phone', async ({
  server,
  member,
  openPhone,
}) => {
  for (const name of ['Anna', 'Boaz', 'Caleb', 'Dorcas', 'Esther']) {
    await addContact({server, member}, name, SHARED_PHONE);
  }
  const {page} = await openCircle(openPhone, member, {
    viewport: SMALL_VIEWPORT,
  });
  const panel = await openPanel(page);
  await expect(panel.getByTestId('helpLine.call').first()).toBeInViewport({
    ratio: 1,
  });
  await panel.getByTestId('crisisPanel.toggleContacts').click();
  await expect(panel.getByTestId('crisisPanel.contact')).toHaveCount(5);
  await expect(panel.getByTestId('emergencyCall')).toBeInViewport({ratio: 1});
});

test('a contact whose switch is off is left out', async ({
  server,
  member,
  openPhone,
}) => {
  await addContact({server, member}, 'Ruth');
  await addContact({server, member}, 'Saul');
  const {page} = await openCircle(openPhone, member);
  await page.getByText('Saul').click();
  await page.getByTestId('contact.showInPanel').click();
  await expect(page.getByTestId('contact.showInPanel')).not.toBeChecked();
  await page.getByTestId('contact.back').click();
  const panel = await openPanel(page);
  await expect(panel.getByTestId('crisisPanel.contact')).toHaveText([/Ruth/]);
});

test('offline, the country switch shows the bundled lines of another country', async ({
  member,
  openPhone,
}) => {
  const {page, setOffline} = await openCircle(openPhone, member);
  await setOffline(true);
  const panel = await openPanel(page);
  await page.getByTestId('crisisPanel.changeCountry').click();
  await page.getByTestId('countryPicker.search').fill('United Kingdom');
  await page.getByTestId('countryPicker.GB').click();
  await expect(panel.getByTestId('helpLine').first()).toContainText(
    'Samaritans',
  );
  await expect(panel.getByTestId('emergencyCall')).toContainText('999');
});

test('a country with no lines or emergency number gets the international entry and 112', async ({
  server,
  openPhone,
}) => {
  const phone = await openCircle(
    openPhone,
    await server.signUpMember({country: 'AQ'}),
  );
  const panel = await openPanel(phone.page);
  await expect(panel).toContainText('112 works from most mobile phones');
  await panel.getByRole('link', {name: /Find A Helpline/}).click();
  await panel.getByTestId('emergencyCall').click();
  expect(await phone.getDeviceCalls('openUrl')).toEqual([
    'https://findahelpline.com',
  ]);
  expect(await phone.getDeviceCalls('dialNumber')).toEqual(['112']);
});

test("an editor's change is cached before the panel is first opened", async ({
  server,
  openPhone,
}) => {
  const {listProviders, saveProvider} = server.features.providers;
  const [provider] = await listProviders({country: 'IS'});
  await saveProvider({...provider, name: 'Renamed Line'});
  const {page, signIn, setOffline} = await openPhone();
  await Promise.all([
    page.waitForResponse('**/api/providers?country=IS'),
    signIn(await server.signUpMember({country: 'IS'})),
  ]);
  await setOffline(true);
  await page.getByTestId('tabs.circle').click();
  await expect(await openPanel(page)).toContainText('Renamed Line');
});

test('a device that cannot dial shows the number', async ({
  member,
  openPhone,
}) => {
  const {page} = await openCircle(openPhone, member);
  await page.evaluate(() => {
    window.threefoldServices.dialer.dialNumber = () =>
      Promise.reject(new Error('No dialer'));
  });
  const panel = await openPanel(page);
  await panel.getByTestId('emergencyCall').click();
  await expect(panel.getByRole('alert')).toContainText('Dial 911 from a phone');
});
