import { act, renderHook } from "@testing-library/react-native";

import { toasts } from "@/store/toasts";

import { useImport } from "./useImport";

test.each([
  [/^Imported 2 shoots$/, "Undo", async () => ({ what: "2 shoots", undo: () => [] })],
  [/^Imported the backup$/, undefined, async () => ({ what: "the backup" })],
  [/^The import failed.*free space/, undefined, () => Promise.reject(new Error("ENOSPC"))],
])("an import that ends after its page is closed says %s", async (message, action, end) => {
  const { result, unmount } = await renderHook(useImport);
  let goOn;
  let storing;
  await act(() => {
    storing = result.current.store(() => new Promise((resolve) => (goOn = resolve)).then(end));
  });
  await unmount();
  goOn();
  await storing;
  const { current } = toasts.getState();
  expect(current?.message).toMatch(message);
  expect(current?.action?.label).toBe(action);
});
