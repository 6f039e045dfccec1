import { Directory, File, Paths } from "expo-file-system";

import { DAY_IN_MS } from "@/domain/time";

import { FILE_TYPES } from "./outgoingFile";

/** Where expo-print, expo-document-picker and expo-sharing leave copies of their own. */
const LIBRARY_FOLDERS = ["Print", "DocumentPicker", "expo-sharing-tmp"];
const OWN_ENDINGS = [...Object.keys(FILE_TYPES), "pdf"].map((type) => `.${type}`);

const filesUnder = (entry: File | Directory): File[] =>
  entry instanceof File ? [entry] : entry.list().flatMap(filesUnder);

/** What was exported, printed or picked. The cache also holds the app's fonts, which must stay. */
const copies = (): File[] =>
  Paths.cache
    .list()
    .filter((entry) =>
      entry instanceof File
        ? OWN_ENDINGS.includes(entry.extension)
        : LIBRARY_FOLDERS.includes(entry.name),
    )
    .flatMap(filesUnder);

export async function removeAllCopies(): Promise<void> {
  for (const file of copies()) file.delete();
}

/** Not at once: on Android, the app that was handed a file reads it after the share sheet has closed. */
export async function removeOldCopies(): Promise<void> {
  for (const file of copies()) if ((file.lastModified ?? 0) < Date.now() - DAY_IN_MS) file.delete();
}
