import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";

export const EXPO_CLI = resolve("dev/expo.cjs");

/**
 * `EXPO_OFFLINE` for the bundler. Expo Go on an iPhone opens a project only if the bundler names the
 * same account, and offline it names none.
 */
export async function offlineSetting(
  env: NodeJS.ProcessEnv,
  { cli = EXPO_CLI, timeout = 8000 } = {},
): Promise<string> {
  if (env.EXPO_OFFLINE) return env.EXPO_OFFLINE;
  // It succeeds only if Expo confirms the account. With none, it makes no request.
  return promisify(execFile)(process.execPath, [cli, "whoami"], {
    env: { ...env, EXPO_OFFLINE: "0" },
    timeout,
    // On SIGTERM it would exit as if it had succeeded.
    killSignal: "SIGKILL",
  }).then(
    () => "0",
    () => "1",
  );
}
