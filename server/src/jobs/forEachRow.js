/** Does the work for each row in turn. One that fails is logged, and never stops the rest. */
export async function forEachRow({ logger }, rows, work) {
  for (const row of rows) {
    try {
      await work(row);
    } catch (err) {
      logger.error({ err }, 'job failed for one row');
    }
  }
}
