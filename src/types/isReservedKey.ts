/** True for text such as `__proto__`, which must not be used as the key of a plain object. */
export function isReservedKey(text: string): boolean {
  return text in Object.prototype;
}
