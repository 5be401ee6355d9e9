/** Runs one `task` at a time. Calls that come meanwhile share a single further run. */
export function coalesce(task) {
  let latest = Promise.resolve();
  let isWaiting = false;

  function start() {
    isWaiting = false;
    return task();
  }

  return () => {
    if (!isWaiting) {
      isWaiting = true;
      latest = latest.then(start, start);
    }
    return latest;
  };
}

/** Lets taps and drawing through in the middle of long work. */
export const yieldToScreen = () => new Promise((resolve) => setTimeout(resolve));

export const ignore = () => {};
