import { filterInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import type { Reading } from "./reading";

/**
 * A phone with two accounts exports many people twice. Only a copy that is the same in every detail
 * counts, and a name alone could be anyone's.
 */
export async function withoutRepeats(reading: Reading): Promise<Reading> {
  const seen = new Set<string>();
  const entries = await filterInSlices(reading.entries, (entry) => {
    if (entry.found !== "client" || !(entry.client.phone || entry.client.email)) return true;
    const content = JSON.stringify([entry.client, entry.identity?.key]);
    const isFirst = !seen.has(content);
    seen.add(content);
    return isFirst;
  });
  const copies = reading.entries.length - entries.length;
  if (copies === 0) return reading;
  const remark = `Left out: ${counted(copies, "repeat")} of someone in the file.`;
  return { ...reading, entries, remarks: [...reading.remarks, remark] };
}
