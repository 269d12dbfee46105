import {writeFile} from '@dr.pogodin/react-native-fs';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import {sharing} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {
  name: 'Bar/Grill record.csv',
  mimeType: 'text/csv',
  content: new Uint8Array([0xef, 0xbb, 0xbf, 0x61]).buffer,
};

it('shares text through the system sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction', activityType: undefined});

  await sharing.shareText('Join us');

  expect(share).toHaveBeenCalledWith({message: 'Join us'});
});

it('writes the bytes of a shared file inside the cache directory', async () => {
  await sharing.shareFile(file);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/Bar-Grill record.csv',
    '77u/YQ==',
    'base64',
  );
});

it('shares the file URL and tolerates a dismissal', async () => {
  await sharing.shareFile(file);

  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/Bar-Grill%20record.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
