import { inSlices } from "@/utils/slices";

import { FILE_TYPES, type OutgoingFile, portionsOf } from "./outgoingFile";

const TIME_TO_DOWNLOAD = 60_000;

export async function shareFile({ name, type, text }: OutgoingFile): Promise<void> {
  const parts = await inSlices(portionsOf(text), (run) => new Blob([run.flat().join("")]), 1);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: FILE_TYPES[type].mimeType }));
  link.download = `${name}.${type}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_DOWNLOAD);
}
