import {createPickedFile} from '../../../../test/fakes';
import {validateFile} from './validateFile';

test.each([
  ['Menu.PDF', 10_485_760, undefined],
  ['Handbook.docx', 1, undefined],
  ['Closing v2.1', 1, undefined],
  ['Menu.pdf', 10_485_761, 'document_too_large'],
  ['Handbook.doc', 1, 'legacy_word_format'],
  ['Menu.pdf.jpg', 1, 'unsupported_file_type'],
])('validates %s of %d bytes as %s', (name, sizeBytes, expected) => {
  expect(validateFile(createPickedFile(name, sizeBytes))).toBe(expected);
});
