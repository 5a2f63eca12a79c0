/** For the fake gateway's `before` and `after`: the call gets no answer. */
export function fail() {
  throw new Error('No answer');
}
