/** `manual` offers PDF, DOCX and TXT files; `spreadsheet` offers CSV and XLSX. */
export type FileCategory = 'manual' | 'spreadsheet';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Adds the file to a multipart request body as the part `fieldName`. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /**
   * Resolves with `null` when the user cancels. `category` only filters the
   * picker's listing, so callers still validate the name and size.
   */
  pickFile(category: FileCategory): Promise<PickedFile | null>;
}
