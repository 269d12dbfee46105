import {stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({stat: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {csv: ['csv', 'csv-alias'], plainText: 'txt', xlsx: 'xlsx'},
}));

const localUri = 'file:///cache/Men%C3%BA%202027.pdf';

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([
    {uri: 'content://1', name: 'Menú 2027.pdf', type: 'application/pdf'},
  ]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    {status: 'success', localUri},
  ]);
  (stat as jest.Mock).mockResolvedValue({size: 2048});
});

it('reads the size from the decoded path of the local copy', async () => {
  const file = await documentPicker.pickFile('manual');

  expect(stat).toHaveBeenCalledWith('file:///cache/Menú 2027.pdf');
  expect(file).toMatchObject({name: 'Menú 2027.pdf', sizeBytes: 2048});
});

it('appends the local copy to a form', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  const file = await documentPicker.pickFile('manual');
  file?.appendTo(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: localUri,
    name: 'Menú 2027.pdf',
    type: 'application/pdf',
  });
});

it('offers every CSV type for a spreadsheet', async () => {
  await documentPicker.pickFile('spreadsheet');

  expect(pick).toHaveBeenLastCalledWith({
    type: ['csv', 'csv-alias', 'xlsx', 'txt'],
  });
});

it('resolves with null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile('manual')).toBeNull();
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'error', sourceUri: 'content://1', copyError: 'disk full'},
    ]);

  await expect(documentPicker.pickFile('manual')).rejects.toThrow('disk full');
});
