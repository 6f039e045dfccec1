import { Refusal } from "@/domain/edits";
import { failedAs, ServerFailure } from "@/services/sync/syncApi";
import { pause } from "@/utils/pause";

const SECONDS_BETWEEN_TRIES = [1, 2, 5, 10, 15, 30, 60];

/** A server that is down or busy now says nothing of what it did before. */
const leavesItUnknown = (error: unknown): boolean =>
  error instanceof ServerFailure && error.reason !== "unauthorised";

/** Makes a call that is safe to repeat. After a timeout it may have worked, so it is made until it is known. */
export async function callAndFindOut(
  call: (isRepeat: boolean) => Promise<void>,
  onUnknown: () => void,
): Promise<void> {
  try {
    return await call(false);
  } catch (error) {
    if (!failedAs("slow", error)) throw error;
  }
  onUnknown();
  for (const seconds of SECONDS_BETWEEN_TRIES) {
    await pause(seconds * 1000);
    try {
      return await call(true);
    } catch (error) {
      if (!leavesItUnknown(error)) throw error;
    }
  }
  throw new Refusal(
    "The sync server still gives no answer, so it is not known whether that worked. Try again later.",
  );
}
