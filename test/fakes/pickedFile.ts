import type {PickedFile} from '../../src/shared/services';

export function createPickedFile(name: string, sizeBytes = 1024): PickedFile {
  return {
    name,
    sizeBytes,
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, new File([], name)),
  };
}
