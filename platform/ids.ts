/** A version 4 uuid, in a browser or in Node. A page that a board serves over plain HTTP has no `crypto.randomUUID`. */
export function newId(): string {
    const digits = [...crypto.getRandomValues(new Uint8Array(32))].map((byte) => byte & 15);
    digits[12] = 4;
    digits[16] = 8 | (digits[16]! & 3);
    return digits
        .map((digit) => digit.toString(16))
        .join('')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
