export function watchUncaughtErrors(report: (error: unknown) => Promise<void>): void {
  // The browser's own notices, such as that of a resize loop, come without an error.
  window.addEventListener("error", ({ error }) => error && void report(error));
  window.addEventListener("unhandledrejection", ({ reason }) => void report(reason));
}
