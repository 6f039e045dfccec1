import type { OutgoingFile, Saving } from "./outgoingFile";
import { shareFile } from "./shareFile";

export async function saveFile(make: () => Promise<OutgoingFile>): Promise<Saving> {
  await shareFile(await make());
  return "downloaded";
}
