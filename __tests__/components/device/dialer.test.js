import {Linking} from 'react-native';
import {dialer} from '../../../device/dialer.js';

test.each([
  ['988', 'tel:988'],
  ['116 123', 'tel:116123'],
  ['0808 2000 247', 'tel:08082000247'],
  ['1-800-799-7233', 'tel:18007997233'],
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['*4141', 'tel:*4141'],
  ['#8008', 'tel:%238008'],
  ['*120*7867#', 'tel:*120*7867%23'],
])('dialling %s opens %s', async (number, expectedUrl) => {
  await dialer.dialNumber(number);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('dialling rejects on a device without a phone app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(dialer.dialNumber('988')).rejects.toThrow('Unable to open URL');
});
