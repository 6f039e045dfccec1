import { type UnzipFileInfo, type Unzipped, unzipSync } from "fflate";

import { Refusal } from "../edits";

const MOST_UNPACKED = { megabytes: 50, files: 500 };

export type Unpack = (zip: Uint8Array, wanted: RegExp) => Unzipped;

/** Not fflate's `unzip`, which starts a Worker. Phones have none. */
function unzip(zip: Uint8Array, filter: (file: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(zip, { filter });
  } catch {
    throw new Refusal("This file is cut off, damaged or locked with a password.");
  }
}

/** What a zip says that it holds. Nothing is unpacked. */
export function filesIn(zip: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  unzip(zip, (file) => {
    files.push(file);
    return false;
  });
  return files;
}

/** One for each chosen file, so that a zip and the workbooks in it share the limits. */
export function limitedUnpacker(): Unpack {
  let [bytes, files] = [0, 0];
  return (zip, wanted) => {
    const isWanted = ({ name }: UnzipFileInfo): boolean => wanted.test(name);
    for (const { size, originalSize } of filesIn(zip).filter(isWanted)) {
      bytes += Math.max(size, originalSize);
      files++;
    }
    if (bytes > MOST_UNPACKED.megabytes * 1e6 || files > MOST_UNPACKED.files)
      throw new Refusal(
        `This file holds too much. Unpacked, the limit is ${MOST_UNPACKED.megabytes} MB in ${MOST_UNPACKED.files} files or sheets.`,
      );
    return unzip(zip, isWanted);
  };
}
