// 32 symbols divide 256 evenly, so each is equally likely. Twelve of them hold 60 random bits.
const SYMBOLS = '0123456789abcdefghjkmnpqrstvwxyz';
const LENGTH = 12;

/** A fresh id, from whichever source of random bytes the machine has. */
export function randomId(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(LENGTH), (byte) => SYMBOLS.charAt(byte % SYMBOLS.length)).join('');
}
