import { type UnzipFileInfo, type Unzipped, unzipSync, ZipPassThrough } from "fflate";

import { Refusal } from "../edits";

const MOST_UNPACKED = { megabytes: 50, files: 500 };
const DIRECTORY_ENTRY = { firstByte: 0x50, signature: 0x02014b50, checksumAt: 16, length: 46 };

export type Unpack = (zip: Uint8Array, wanted: RegExp) => Unzipped;

const damaged = (): Refusal =>
  new Refusal("This file is cut off, damaged or locked with a password.");

/** Not fflate's `unzip`, which starts a Worker. Phones have none. */
function unzip(zip: Uint8Array, filter: (file: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(zip, { filter });
  } catch {
    throw damaged();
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

/** fflate compares no checksum, and stops without a word at the size that a zip states. */
function checksumsIn(zip: Uint8Array): Set<number> {
  const { firstByte, signature, checksumAt, length } = DIRECTORY_ENTRY;
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const checksums = new Set<number>();
  for (let at = 0; at >= 0 && at + length <= zip.length; at = zip.indexOf(firstByte, at + 1))
    if (view.getUint32(at, true) === signature) checksums.add(view.getInt32(at + checksumAt, true));
  return checksums;
}

function checksumOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough("");
  file.ondata = () => {};
  file.push(bytes, true);
  return file.crc | 0;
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
    const [unpacked, checksums] = [unzip(zip, isWanted), checksumsIn(zip)];
    if (!Object.values(unpacked).every((file) => checksums.has(checksumOf(file)))) throw damaged();
    return unpacked;
  };
}
