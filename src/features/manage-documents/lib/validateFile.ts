import {limits} from '../../../shared/api';
import type {PickedFile} from '../../../shared/services';

/** Returns the error code for a file that the server would refuse. */
export function validateFile({name, sizeBytes}: PickedFile) {
  if (/\.doc$/i.test(name)) {
    return 'legacy_word_format';
  }
  // Some Android providers give no extension; the server judges those by content.
  if (/\.[a-z][a-z\d]{1,6}$/i.test(name) && !/\.(pdf|docx|txt)$/i.test(name)) {
    return 'unsupported_file_type';
  }
  if (sizeBytes > limits.Document.sizeBytes.maximum) {
    return 'document_too_large';
  }
  return undefined;
}
