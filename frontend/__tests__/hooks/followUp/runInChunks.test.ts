import { runInChunks } from '../../../src/hooks/followUp/runInChunks';

const STEP_MS = 10;
let elapsedMs = 0;

function* runSlowSteps() {
  for (let index = 0; index < 3; index++) {
    elapsedMs += STEP_MS;
    yield;
  }
  return 'result';
}

beforeEach(() => {
  elapsedMs = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});
afterEach(() => jest.useRealTimers());

it('returns to the event loop after a slow step', () => {
  runInChunks(runSlowSteps(), jest.fn());

  jest.runOnlyPendingTimers();

  expect(elapsedMs).toBe(STEP_MS);
});

it('delivers the result after the last step', () => {
  const onDone = jest.fn();
  runInChunks(runSlowSteps(), onDone);

  jest.runAllTimers();

  expect(onDone).toHaveBeenCalledWith('result');
});

it('delivers nothing once cancelled', () => {
  const onDone = jest.fn();
  const cancelRun = runInChunks(runSlowSteps(), onDone);
  jest.runOnlyPendingTimers();

  cancelRun();
  jest.runAllTimers();

  expect(onDone).not.toHaveBeenCalled();
});
