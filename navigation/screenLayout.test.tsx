import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { Shutterday } from "@/App";
import { sampleStudio } from "@/dev/sampleStudio";
import { asRow } from "@/dev/testing/device";
import { dayAt } from "@/domain/time";
import { deviceStorage } from "@/services/storage/deviceStorage";
import { planner } from "@/store/planner";

beforeAll(async () => {
  const rows = sampleStudio(dayAt(new Date())).map(asRow);
  await deviceStorage.transact((transaction) => transaction.write(rows));
  await planner.open();
  await planner.renewDigest();
});

const words = () => screen.queryAllByText(/./).map(({ children }) => children.join(""));

/** What the screen says while only the digest is loaded, and once everything is. */
async function launchAt(path) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`shutterday:/${path}`);
  let loadTheRest;
  const shown = new Promise((resolve) =>
    planner.state.subscribe(({ phase }) => phase === "digest" && resolve()),
  );
  const opening = planner.open(new Promise((resolve) => (loadTheRest = resolve)));
  await shown;
  await render(<Shutterday />);
  const early = { words: words(), waits: screen.queryByLabelText("Opening") !== null };
  loadTheRest();
  await act(() => opening);
  return { early, late: words() };
}

test.each([
  ["/today", "Needs attention"],
  ["/shoots/sample-shoot-0", "Record payment"],
  ["/shoots/sample-shoot-4", "Lakeside Manor"],
])("%s says the same from the digest as from the whole studio", async (path, someWords) => {
  const { early, late } = await launchAt(path);
  expect(late).toContain(someWords);
  expect(early.words).toEqual(late);
});

test.each([
  ["/statistics", "Booked revenue"],
  ["/clients", "Eva Berg"],
  ["/shoots/sample-shoot-10", "Émile Roy"],
])("%s waits for the whole studio", async (path, someWords) => {
  const { early, late } = await launchAt(path);
  expect([early.waits, early.words.includes(someWords)]).toEqual([true, false]);
  expect(late).toContain(someWords);
});
