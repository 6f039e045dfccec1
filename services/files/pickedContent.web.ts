import type { DocumentPickerAsset } from "expo-document-picker";

import type { ChosenFile } from "@/domain/importing/source";

export const MOST_READABLE_BYTES = Infinity;

export function contentOf({ file }: DocumentPickerAsset): Pick<ChosenFile, "size" | "bytes"> {
  const blob = file as Blob;
  return { size: blob.size, bytes: async () => new Uint8Array(await blob.arrayBuffer()) };
}
