import { TRANSFER_FUNCTIONS, isMissingMediaError } from './photoTransfers';
import { getRetryDelayMs } from './timing';

const MAX_CONCURRENT_TRANSFERS = 2;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

// A new remoteAssetRef makes it another transfer, which starts without the earlier one's failures.
const getTransferKey = ({ type, photo }) => `${type}/${photo.id}/${photo.remoteAssetRef}`;

/**
 * Runs the photo transfers of a session. A transfer that fails is retried with backoff, and holds
 * up neither the other transfers nor the records.
 */
export function startMediaQueue(session) {
  const { scope, workIndex, onProgress } = session;
  const queueByType = new Map(Object.keys(TRANSFER_FUNCTIONS).map((type) => [type, []]));
  // Transfers that are queued, running or waiting for a retry, as `{failureCount, error}`.
  const stateByKey = new Map();
  const failingStates = new Set();
  const missingMediaKeys = new Set();
  let runningCount = 0;

  function enqueueEntries(entryKeys) {
    for (const entryKey of entryKeys) {
      for (const transfer of workIndex.transfersByEntryKey.get(entryKey) ?? []) {
        const key = getTransferKey(transfer);
        if (stateByKey.has(key) || missingMediaKeys.has(key)) continue;
        stateByKey.set(key, { failureCount: 0, error: null });
        queueByType.get(transfer.type).push({ key, entryKey, type: transfer.type });
      }
    }
    startQueuedJobs();
  }

  function startQueuedJobs() {
    for (const queue of queueByType.values()) {
      while (queue.length > 0 && runningCount < MAX_CONCURRENT_TRANSFERS && !scope.isClosed()) {
        runJob(queue.pop());
      }
    }
  }

  async function runTransfer({ key, entryKey, type }) {
    // The entry may have changed while the job was queued.
    const transfers = workIndex.transfersByEntryKey.get(entryKey) ?? [];
    const transfer = transfers.find((candidate) => getTransferKey(candidate) === key);
    if (transfer) await TRANSFER_FUNCTIONS[type](session, transfer.photo);
  }

  function finishJob({ key }) {
    failingStates.delete(stateByKey.get(key));
    stateByKey.delete(key);
  }

  function scheduleRetry(job, error) {
    const state = stateByKey.get(job.key);
    state.failureCount += 1;
    state.error = error;
    failingStates.add(state);
    scope.startTimer(
      () => {
        queueByType.get(job.type).push(job);
        startQueuedJobs();
      },
      getRetryDelayMs(state.failureCount, MAX_RETRY_DELAY_MS),
    );
  }

  async function runJob(job) {
    runningCount += 1;
    try {
      await runTransfer(job);
      finishJob(job);
    } catch (error) {
      if (isMissingMediaError(error)) {
        missingMediaKeys.add(job.key);
        finishJob(job);
      } else {
        scheduleRetry(job, error);
      }
    }
    runningCount -= 1;
    enqueueEntries([job.entryKey]);
    onProgress();
  }

  enqueueEntries(workIndex.transfersByEntryKey.keys());
  return {
    enqueueEntries,
    isIdle: () => stateByKey.size === 0,
    getError: () => failingStates.values().next().value?.error ?? null,
  };
}
