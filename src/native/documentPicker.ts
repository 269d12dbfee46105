import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  FileCategory,
  PickedFile,
} from '../shared/services';

const FILE_TYPES: Record<FileCategory, string[]> = {
  manual: [types.pdf, types.docx, types.plainText],
  // Some Android file providers report a CSV file as plain text.
  spreadsheet: [types.csv, types.xlsx, types.plainText].flat(),
};

/** Copies the file to the cache, because the picker's URI is temporary. */
async function copyToCache(file: DocumentPickerResponse): Promise<PickedFile> {
  const name = file.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }

  // `localUri` is percent-encoded, and `stat` takes a literal path.
  const {size} = await stat(decodeURIComponent(copy.localUri));
  const type = file.type ?? 'application/octet-stream';
  return {
    name,
    sizeBytes: size,
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, {uri: copy.localUri, name, type}),
  };
}

export const documentPicker: DocumentPicker = {
  async pickFile(category) {
    try {
      const [file] = await pick({type: FILE_TYPES[category]});
      return await copyToCache(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
