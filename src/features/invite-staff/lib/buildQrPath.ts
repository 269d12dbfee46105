import {encode} from 'uqr';

/** The blank margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Encodes `text` as SVG path data with one unit square for each dark module. */
export function buildQrPath(text: string): {path: string; size: number} {
  const {data, size} = encode(text, {ecc: 'M', border: QUIET_ZONE_SIZE});
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {path: squares.join(''), size};
}
