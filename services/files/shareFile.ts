import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { FILE_TYPES, type OutgoingFile, portionsOf } from "./outgoingFile";

export async function shareFile({ name, type, text }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, `${name}.${type}`);
  file.create({ overwrite: true });
  for (const portion of portionsOf(text)) await file.write(portion.join(""), { append: true });
  await shareAsync(file.uri, FILE_TYPES[type]);
}
