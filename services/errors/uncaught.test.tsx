import { watchUncaughtErrors } from "./uncaught";

jest.useFakeTimers();

const error = new Error("Broken");

test.each([
  ["once it is logged", 200, 200],
  ["even if the log hangs", 60_000, 1000],
])("a fatal error takes its usual course %s", async (_when, logTakes, passedOnAfter) => {
  const usualHandler = jest.fn();
  ErrorUtils.setGlobalHandler(usualHandler);
  const report = jest.fn(() => new Promise((resolve) => setTimeout(resolve, logTakes)));
  watchUncaughtErrors(report);
  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(passedOnAfter - 1);
  expect([report.mock.calls, usualHandler.mock.calls]).toEqual([[[error]], []]);
  await jest.advanceTimersByTimeAsync(1);
  expect(usualHandler.mock.calls).toEqual([[error, true]]);
});

test("a released app has Hermes report the rejections that nothing handled", () => {
  const report = jest.fn();
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(1, error),
  };
  const released = jest.replaceProperty(globalThis, "__DEV__", false);
  watchUncaughtErrors(report);
  released.restore();
  expect(report.mock.calls).toEqual([[error]]);
});
