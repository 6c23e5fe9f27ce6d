import Share from 'react-native-share';
import {share} from '../../../device/share.js';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  fileName: 'threefold-2027-01-08.json',
  mimeType: 'application/json',
  contents: '{"note": "Grâce — ἀγάπη 🙏"}',
};

test('dismissing the share sheet is not an error', async () => {
  await share.shareText('John 3:16');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'John 3:16',
    failOnCancel: false,
  });
});

test('a file is encoded as UTF-8', async () => {
  const expectedBase64 = Buffer.from(FILE.contents).toString('base64');

  await share.shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: [`data:application/json;base64,${expectedBase64}`],
    filenames: [FILE.fileName],
  });
});

test('a file is written to private storage', async () => {
  await share.shareFile(FILE);

  expect(Share.open.mock.lastCall[0].useInternalStorage).toBe(true);
});
