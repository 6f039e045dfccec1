import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { ChosenFile } from "@/domain/importing/source";

import { contentOf, MOST_READABLE_BYTES } from "./pickedContent";

/** Any type may be chosen, since phones and mail apps label these files in many ways. */
export async function chooseFile(): Promise<ChosenFile | undefined> {
  // Android can read the original, and Expo Go may not read the copy.
  const copyToCacheDirectory = Platform.OS !== "android";
  const picked = (await getDocumentAsync({ base64: false, copyToCacheDirectory })).assets?.[0];
  if (!picked) return undefined;
  return { name: picked.name, mostReadable: MOST_READABLE_BYTES, ...contentOf(picked) };
}
