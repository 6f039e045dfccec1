import { Directory } from "expo-file-system";

import { clockAt } from "@/domain/time";
import { isObject } from "@/utils/json";

import type { OutgoingFile, Saving } from "./outgoingFile";
import { MOST_READABLE_BYTES } from "./pickedContent";
import { writeToCache } from "./writeToCache";

/** From iOS, and from Android. */
const CANCELLED: unknown[] = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

async function chooseFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isObject(error) && CANCELLED.includes(error.code)) return undefined;
    throw error;
  }
}

/** `093005`. */
const timeInDigits = (now: Date): string =>
  clockAt(now).replace(":", "") + String(now.getUTCSeconds()).padStart(2, "0");

/** Puts a file in a folder that the user picks. Unlike sharing, this tells whether it happened. */
export async function saveFile(make: () => Promise<OutgoingFile>): Promise<Saving> {
  const folder = await chooseFolder();
  if (!folder) return "cancelled";
  const file = await make();
  // A name that is taken would be refused, and an earlier file must never be written over.
  const name = `${file.name}-${timeInDigits(new Date())}`;
  // Copied whole, since not every folder on Android lets a file be appended to.
  const whole = await writeToCache({ ...file, name });
  try {
    await whole.copy(folder);
    return whole.size > MOST_READABLE_BYTES ? "savedTooLargeToRead" : "saved";
  } finally {
    whole.delete();
  }
}
