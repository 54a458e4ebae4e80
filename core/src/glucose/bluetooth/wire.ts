/** Why some bytes could not be read. */
export interface Unreadable {
  error: 'length' | 'crc';
}

const CRC_SIZE = 2;

export const uint16At = (bytes: Uint8Array, index: number): number =>
  (bytes[index] ?? 0) | ((bytes[index + 1] ?? 0) << 8);

/** The service's end-to-end check, CRC-16/MCRF4XX. */
export function crcOf(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0x8408 : crc >> 1;
  }
  return crc;
}

/**
 * Checks a value of `size` bytes that may be followed by its CRC. No flag announces a CRC, so the length
 * tells; `needsCrc` refuses a value without one, from a sensor that has promised them.
 */
export function faultIn(bytes: Uint8Array, size: number, needsCrc = false): Unreadable | undefined {
  if (bytes.length === size) return needsCrc ? { error: 'crc' } : undefined;
  if (bytes.length !== size + CRC_SIZE) return { error: 'length' };
  return crcOf(bytes.subarray(0, size)) === uint16At(bytes, size) ? undefined : { error: 'crc' };
}

/** IEEE 11073's 16-bit decimal: a number, or one of five words that are not numbers. */
export type ShortFloat = number | 'NaN' | 'NRes' | '+INF' | '-INF' | 'reserved';

const SPECIAL_WORDS: Record<number, ShortFloat> = {
  0x07ff: 'NaN',
  0x0800: 'NRes',
  0x07fe: '+INF',
  0x0802: '-INF',
  0x0801: 'reserved',
};

export function shortFloatAt(bytes: Uint8Array, index: number): ShortFloat {
  const word = uint16At(bytes, index);
  const exponent = (word << 16) >> 28;
  const mantissa = (word << 20) >> 20;
  // Dividing by an exact power of ten gives the nearest double; multiplying by 0.1 does not.
  return SPECIAL_WORDS[word] ?? (exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent);
}
