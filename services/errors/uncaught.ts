import type { ErrorUtils } from "react-native";

const LONGEST_WAIT = 1000;

interface PhoneGlobals {
  ErrorUtils: ErrorUtils;
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled(id: number, error: unknown): void;
    }): void;
  };
}

/** Reports what nothing caught, and leaves it to take its usual course. */
export function watchUncaughtErrors(report: (error: unknown) => Promise<void>): void {
  const phone = globalThis as unknown as PhoneGlobals;
  const usualHandler = phone.ErrorUtils.getGlobalHandler();
  phone.ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The usual handler ends the app on a fatal error, so the report gets a moment to be stored.
    const patience = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT));
    void Promise.race([report(error), patience]).then(() => usualHandler(error, isFatal));
  });
  // Hermes has one tracker. React Native uses it in development only, to show these on the screen.
  if (__DEV__) return;
  phone.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void report(error),
  });
}
