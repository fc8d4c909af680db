const MIN_BATCH_SIZE = 500;

/** A fixed cap keeps the total linear even when each batch costs a pass over the whole list. */
const MAX_BATCH_COUNT = 10;

/** Receives a fraction from 0 to 1. The work waits for it, so it can let a frame draw. */
export type ReportProgress = (progress: number) => Promise<void>;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

type RunInBatches = <T>(
  items: T[],
  processBatch: (batch: T[]) => void | Promise<void>,
) => Promise<void>;

/** Returns a runner whose calls share one progress total of `totalCount` items. */
export function createBatchRunner(
  totalCount: number,
  reportProgress: ReportProgress,
): RunInBatches {
  let processedCount = 0;
  return async (items, processBatch) => {
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
    for (let offset = 0; offset < items.length; offset += batchSize) {
      const batch = items.slice(offset, offset + batchSize);
      await processBatch(batch);
      processedCount += batch.length;
      await reportProgress(processedCount / totalCount);
    }
  };
}
