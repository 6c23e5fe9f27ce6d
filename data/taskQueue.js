/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function runTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
