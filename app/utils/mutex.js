/** Returns `runExclusively(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusively(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
