/** `crypto.randomUUID` exists only on HTTPS and localhost, which excludes a phone on the development network. */
export function generateId(): string {
  return Array.from(crypto.getRandomValues(new Uint32Array(4)), (value) => value.toString(36)).join('-');
}
