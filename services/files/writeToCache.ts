import { File, Paths } from "expo-file-system";

import { type OutgoingFile, portionsOf } from "./outgoingFile";

export async function writeToCache({ name, type, text }: OutgoingFile): Promise<File> {
  const file = new File(Paths.cache, `${name}.${type}`);
  file.create({ overwrite: true });
  for (const portion of portionsOf(text)) await file.write(portion.join(""), { append: true });
  return file;
}
