import { encode } from 'uqr';

const QUIET_ZONE = 4;

/** A QR code as one SVG path, on a square of `side` units. */
export function qrOutline(value: string): { side: number; outline: string } {
  const { size: side, data } = encode(value, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return { side, outline: squares.join('') };
}
