/** Half a frame at 60 Hz. A step that takes longer is a chunk by itself. */
const CHUNK_BUDGET_MS = 8;

/** Runs `steps` between frames and input events, and returns a function that cancels it. */
export const runInChunks = <Result>(
  steps: Generator<void, Result>,
  onDone: (result: Result) => void,
  delayMs = 0
): (() => void) => {
  const runChunk = (): void => {
    const endTime = performance.now() + CHUNK_BUDGET_MS;
    let step = steps.next();
    while (!step.done && performance.now() < endTime) step = steps.next();

    if (step.done) onDone(step.value);
    else timer = setTimeout(runChunk);
  };
  let timer = setTimeout(runChunk, delayMs);

  return () => clearTimeout(timer);
};
