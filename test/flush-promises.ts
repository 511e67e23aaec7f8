/** Lets pending promises settle, such as the write of a counted rep. The fakes use no real timer. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
