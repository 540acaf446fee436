/** Records a failure that the app recovers from. `operation` names the call that failed. */
export function logError(operation, error) {
  console.warn(`${operation} failed`, error);
}

/** Runs the async `task`, and logs its failure in place of rejecting. */
export async function runAndLogError(operation, task) {
  try {
    await task();
  } catch (error) {
    logError(operation, error);
  }
}
