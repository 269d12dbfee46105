const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1000 * KILOBYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
