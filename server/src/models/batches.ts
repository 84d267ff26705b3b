/** Rows per statement, which keeps it below PostgreSQL's limit of 65,535 parameters. */
export const WRITE_BATCH_SIZE = 5000;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    batches.push(items.slice(offset, offset + batchSize));
  }
  return batches;
}
