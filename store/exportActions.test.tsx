import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { create } from "@/domain/edits";
import { openSource } from "@/domain/importing/source";
import { DAY_IN_MS } from "@/domain/time";
import { removeOldCopies } from "@/services/files/cachedCopies";
import { chooseFile } from "@/services/files/chooseFile";
import { sharePdf } from "@/services/files/sharePdf";

import { askAndEraseDevice } from "./dataActions";
import { exportBackup, exportCalendar } from "./exportActions";
import { currentStudio, planner } from "./planner";
import { exportSpreadsheet } from "./spreadsheetActions";
import { toasts } from "./toasts";

// Files are in expo-file-system's own stand-in. Sharing resolves with nothing, sent or not.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("./questions", () => ({ ask: async () => "erase" }));

const SINCE = "2020-01-01";
const folder = new Directory(Paths.document, "Backups");
const unsavedSince = () => planner.flags.state.getState().onlyHereSince;
const toast = () => toasts.getState().current?.message;
const namesIn = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry.name : namesIn(entry)));
const folderPicker = () => jest.spyOn(Directory, "pickDirectoryAsync");
const nativeFile = Object.getPrototypeOf(File.prototype);

function leaveInCache(path, content = "Mara Lind") {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file;
}

function pick({ uri, name }) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name }] });
  return chooseFile();
}

beforeAll(async () => {
  await planner.open();
  await planner.apply(() => [create("client", "mara", { name: "Mara Lind" })]);
});
beforeEach(async () => {
  folder.create({ idempotent: true });
  for (const entry of [...folder.list(), ...Paths.cache.list()]) entry.delete();
  await planner.flags.set({ onlyHereSince: SINCE });
  toasts.setState({ current: undefined });
  jest.useFakeTimers({ advanceTimers: true });
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a backup counts once it is in the chosen folder, beside earlier ones, and reads back", async () => {
  folderPicker().mockResolvedValue(folder);
  await exportBackup();
  jest.setSystemTime(Date.now() + 5000);
  await exportBackup();
  expect([unsavedSince(), toast()]).toEqual([null, "Backup saved"]);
  expect(namesIn(folder)).toHaveLength(2);
  expect(namesIn(Paths.cache)).toEqual([]);
  const { records } = await openSource(await pick(folder.list()[0]), currentStudio());
  expect(records).toMatchObject([{ name: "Mara Lind" }]);
});

test("backing out of a picker or a share sheet is no backup, and no error", async () => {
  const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
  folderPicker().mockRejectedValue(Object.assign(new Error("Cancelled by the user"), { code }));
  await exportBackup();
  await exportSpreadsheet("clients");
  expect(shareAsync).toHaveBeenCalledTimes(1);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseFile()).toBeUndefined();
  expect([unsavedSince(), toast()]).toEqual([SINCE, undefined]);
});

test("a backup that the folder has no room for does not count", async () => {
  folderPicker().mockResolvedValue(folder);
  jest.spyOn(nativeFile, "copy").mockRejectedValue(new Error("write failed: ENOSPC"));
  await exportBackup();
  expect(toast()).toMatch(/no free space/);
  expect([unsavedSince(), namesIn(Paths.cache)]).toEqual([SINCE, []]);
});

test("a backup that no phone can hold says so when it is saved, and is refused unread", async () => {
  folderPicker().mockResolvedValue(folder);
  jest.spyOn(nativeFile, "size", "get").mockReturnValue(300e6);
  const reads = ["open", "bytes"].map((method) => jest.spyOn(nativeFile, method));
  await exportBackup();
  expect(toast()).toMatch(/saved, but it is too large/);
  await expect(openSource(await pick(folder.list()[0]), currentStudio())).rejects.toThrow(
    /too large for a phone.*200 MB/,
  );
  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test("a large file is read whole, though Android's heap can't take it at once", async () => {
  const content = Buffer.alloc(17e6, "Zoë Hart");
  const file = leaveInCache("DocumentPicker/large.json", new Uint8Array(content));
  jest.spyOn(nativeFile, "bytes").mockRejectedValue(new Error("java.lang.OutOfMemoryError"));
  expect(content.equals(await (await pick(file)).bytes())).toBe(true);
});

describe("what was exported, printed or picked", () => {
  const FONT = "ExponentAsset-5f2c.ttf";
  beforeEach(async () => {
    leaveInCache(FONT);
    leaveInCache("DocumentPicker/91be.vcf");
    printToFileAsync.mockResolvedValue({
      uri: leaveInCache("Print/07aa.pdf").uri,
      base64: "JVBERg==",
    });
    await sharePdf("Statement", "<p>Mara Lind</p>", { width: 595, height: 842 });
    await exportSpreadsheet("clients");
    await exportCalendar();
  });

  test("stays for the app that it was handed to, and goes after a day", async () => {
    jest.spyOn(nativeFile, "lastModified", "get").mockReturnValue(Date.now());
    await removeOldCopies();
    expect(namesIn(Paths.cache)).toHaveLength(6);
    jest.setSystemTime(Date.now() + DAY_IN_MS + 1);
    await removeOldCopies();
    expect(namesIn(Paths.cache)).toEqual([FONT]);
  });

  test("goes with all local data", async () => {
    await askAndEraseDevice();
    expect([toast(), namesIn(Paths.cache)]).toEqual(["All local data deleted", [FONT]]);
  });
});
