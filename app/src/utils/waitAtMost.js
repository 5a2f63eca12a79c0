/** The work goes on after the wait is over. */
export async function waitAtMost(milliseconds, work) {
  let timer;
  await Promise.race([work, new Promise((resolve) => (timer = setTimeout(resolve, milliseconds)))]);
  clearTimeout(timer);
}
