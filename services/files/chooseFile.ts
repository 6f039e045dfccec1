import { getDocumentAsync } from "expo-document-picker";

import type { ChosenFile } from "@/domain/importing/source";

import { contentOf } from "./pickedContent";

/** Any type may be chosen, since phones and mail apps label these files in many ways. */
export async function chooseFile(): Promise<ChosenFile | undefined> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return undefined;
  const content = contentOf(picked);
  return {
    name: picked.name,
    size: content.size,
    bytes: async () => new Uint8Array(await content.arrayBuffer()),
  };
}
