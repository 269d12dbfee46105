let idCount = 0;

/** Returns an id that is unique within a test file. */
export function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}
