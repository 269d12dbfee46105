import type {
  DocumentPicker,
  FileCategory,
  PickedFile,
} from '../../../src/shared/services';

const ACCEPTED_EXTENSIONS: Record<FileCategory, string> = {
  manual: '.pdf,.docx,.txt',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickFile: category =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_EXTENSIONS[category];
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.item(0);
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),
};
