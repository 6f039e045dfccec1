import { filterInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import type { ParsedFile } from "./parsedFile";

/**
 * A phone with two accounts exports many people twice. Only a copy that is the same in every detail
 * counts, and a name alone could be anyone's.
 */
export async function withoutRepeats(parsed: ParsedFile): Promise<ParsedFile> {
  const seen = new Set<string>();
  const entries = await filterInSlices(parsed.entries, (entry) => {
    if (entry.kind !== "client" || !(entry.client.phone || entry.client.email)) return true;
    const content = JSON.stringify([entry.client, entry.identity?.key]);
    const isFirst = !seen.has(content);
    seen.add(content);
    return isFirst;
  });
  const copies = parsed.entries.length - entries.length;
  if (copies === 0) return parsed;
  const remark = `Left out: ${counted(copies, "repeat")} of someone in the file.`;
  return { ...parsed, entries, remarks: [...parsed.remarks, remark] };
}
