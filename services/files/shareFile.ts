import { shareAsync } from "expo-sharing";

import { FILE_TYPES, type OutgoingFile } from "./outgoingFile";
import { writeToCache } from "./writeToCache";

/** Ends the same way whether the user sent the file or backed out. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync((await writeToCache(file)).uri, FILE_TYPES[file.type]);
}
