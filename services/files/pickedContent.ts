import type { DocumentPickerAsset } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { ChosenFile } from "@/domain/importing/source";

/** Hermes holds no text of more than 268 million characters. */
export const MOST_READABLE_BYTES = 200e6;

/** Android reads through Java's heap, which is far smaller than the phone's memory. */
const BYTES_AT_ONCE = 16e6;

async function readInPortions(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    let filled = 0;
    while (filled < bytes.length) {
      const portion = await handle.readBytes(Math.min(BYTES_AT_ONCE, bytes.length - filled));
      if (portion.length === 0) break;
      bytes.set(portion, filled);
      filled += portion.length;
    }
    return bytes.subarray(0, filled);
  } finally {
    handle.close();
  }
}

export function contentOf({ uri }: DocumentPickerAsset): Pick<ChosenFile, "size" | "bytes"> {
  const file = new File(uri);
  const { size } = file;
  // Some apps hand over a stream, which has no handle, so one is used only where it must be.
  return { size, bytes: () => (size > BYTES_AT_ONCE ? readInPortions(file) : file.bytes()) };
}
