export const LABEL_CODE_LENGTH = 10;
const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Maps each byte to one Crockford base32 character. 32 divides 256, so the mapping is unbiased. */
export function encodeLabelCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length]).join("");
}
