import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import app from "@/app.json";
import { Refusal } from "@/domain/edits";
import { type Activity, explainError } from "@/services/errors/explainError";
import { logAsText, type LogEntry } from "@/services/errors/logEntries";
import { shareText } from "@/services/shareText";
import { ServerFailure } from "@/services/sync/syncApi";

import { createErrorLog } from "./createErrorLog";
import { showToast } from "./toasts";

export const errorLog = createErrorLog(AsyncStorage, () => Date.now());

/** Gives the sentence for the user. What the app's own rules refuse is no error, and isn't logged. */
export function logAndExplain(activity: Activity, error: unknown): string {
  if (error instanceof ServerFailure || !(error instanceof Refusal))
    void errorLog.record(activity, error);
  return explainError(activity, error);
}

/** Runs something that a tap started, and says so if it fails. */
export async function orToast(activity: Activity, work: () => Promise<unknown>): Promise<void> {
  await work().catch((error: unknown) => showToast(logAndExplain(activity, error)));
}

export function shareLog(entries: LogEntry[]): ReturnType<typeof shareText> {
  const system = Platform.OS === "web" ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`;
  return shareText(logAsText(`${app.expo.name} ${app.expo.version}, ${system}`, entries));
}

/** For work that nobody waits for, and that a later run makes up for. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => errorLog.record("tidy", error));
}
