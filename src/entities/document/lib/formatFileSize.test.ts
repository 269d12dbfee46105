import {formatFileSize} from './formatFileSize';

test.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [1_048_000, '1 MB'],
  [3_293_443, '3.1 MB'],
  [10_485_760, '10 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
