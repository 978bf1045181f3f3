const START_OF_IMAGE_BYTES = 2;
const APP2 = 0xffe2;
/** The label, then "part 1 of 1". */
const LABEL = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');

/**
 * Says which colours a JPEG's values stand for. sharp cannot: it takes raw pixels for sRGB, and converts them.
 * A profile that is not RGB, or needs several segments, is no camera's and is left out.
 */
export function withColourProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer {
  if (profile?.toString('latin1', 16, 20) !== 'RGB ') return jpeg;
  const length = 2 + LABEL.length + profile.length;
  if (length > 0xffff) return jpeg;
  const marker = Buffer.alloc(4);
  marker.writeUInt16BE(APP2);
  marker.writeUInt16BE(length, 2);
  const [start, rest] = [jpeg.subarray(0, START_OF_IMAGE_BYTES), jpeg.subarray(START_OF_IMAGE_BYTES)];
  return Buffer.concat([start, marker, LABEL, profile, rest]);
}
