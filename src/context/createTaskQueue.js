/** Returns a function that runs async tasks one at a time, in call order, and returns each task's own promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    lastTask = Promise.allSettled([lastTask]).then(() => task());
    return lastTask;
  };
}
