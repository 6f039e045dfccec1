import { act, render, screen, userEvent } from "@testing-library/react-native";
import { addDays } from "date-fns";
import { Linking } from "react-native";

import { Shutterday } from "@/App";
import { sampleStudio } from "@/dev/sampleStudio";
import { asRow } from "@/dev/testing/device";
import { paymentsOf } from "@/domain/payments/balance";
import { dayAt } from "@/domain/time";
import { deviceStorage } from "@/services/storage/deviceStorage";
import { currentStudio, planner } from "@/store/planner";
import { questions } from "@/store/questions";

import { appNavigator } from "./routes";

/** With the timers faked too, the next test hangs on Node 20. */
const ALL_BUT_THE_DATE = [
  ...["Immediate", "Interval", "Timeout"].flatMap((kind) => [`set${kind}`, `clear${kind}`]),
  ...["AnimationFrame", "IdleCallback"].flatMap((kind) => [`request${kind}`, `cancel${kind}`]),
  ...["hrtime", "nextTick", "performance", "queueMicrotask"],
];

beforeAll(async () => {
  const rows = sampleStudio(dayAt(new Date())).map(asRow);
  await deviceStorage.transact((transaction) => transaction.write(rows));
  await planner.open();
});
beforeEach(() => planner.renewLaunchCache());
afterEach(() => jest.useRealTimers());

const tap = async (name) => userEvent.press(await screen.findByRole("button", { name }));
async function pick(name) {
  await tap("More actions");
  await userEvent.press(await screen.findByRole("menuitem", { name }));
}
const waits = () => screen.queryByLabelText("Opening") !== null;
const words = () => screen.queryAllByText(/./).map(({ children }) => children.join(""));

/** Stops at the cache, and gives back the way to load the rest. */
async function beginLaunch(path) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`shutterday:/${path}`);
  let loadTheRest;
  const shown = new Promise((resolve) =>
    planner.state.subscribe(({ phase }) => phase === "cached" && resolve()),
  );
  const opening = planner.open(new Promise((resolve) => (loadTheRest = resolve)));
  await shown;
  return async () => {
    loadTheRest();
    await act(() => opening.then(planner.everything));
  };
}

/** What the screen says while only the cache is loaded, and once everything is. */
async function launchAt(path) {
  const finishLaunch = await beginLaunch(path);
  await render(<Shutterday />);
  const early = { words: words(), waits: waits() };
  await finishLaunch();
  return { early, late: words() };
}

test.each([
  ["/today", "Needs attention"],
  ["/shoots/sample-shoot-0", "Record payment"],
  ["/shoots/sample-shoot-4", "Lakeside Manor"],
])("%s says the same from the cache as from the whole studio", async (path, someWords) => {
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

test("Today waits if a launch in the background has outlived its cache", async () => {
  const finishLaunch = await beginLaunch("/today");
  jest.useFakeTimers({ now: addDays(new Date(), 20), doNotFake: ALL_BUT_THE_DATE });
  await render(<Shutterday />);
  const waited = waits();
  await finishLaunch();
  expect([waited, waits()]).toEqual([true, false]);
});

test("a sheet waits, since its date picker shows every month's bookings", async () => {
  const finishLaunch = await beginLaunch("/shoots/sample-shoot-0");
  await render(<Shutterday />);
  await tap("Record payment");
  const hasPicker = () => screen.queryByRole("button", { name: /^Date,/ }) !== null;
  const early = [waits(), hasPicker()];
  await finishLaunch();
  expect([early, [waits(), hasPicker()]]).toEqual([
    [true, false],
    [false, true],
  ]);
});

test("a shoot that is cancelled again while the first tap waits is refunded once", async () => {
  const finishLaunch = await beginLaunch("/shoots/sample-shoot-4");
  await render(<Shutterday />);
  await pick("Cancel shoot");
  await tap("Cancel and refund");
  await pick("Cancel shoot");
  await act(() => questions.getState().current?.answer("Cancel and refund"));
  await finishLaunch();
  const refunds = paymentsOf(currentStudio(), "sample-shoot-4").filter(({ amount }) => amount < 0);
  expect(refunds).toHaveLength(1);
});

test("a delete that had to wait closes no page that was opened since", async () => {
  const finishLaunch = await beginLaunch("/shoots/sample-shoot-0");
  await render(<Shutterday />);
  await pick("Delete");
  await act(() => questions.getState().current.answer("Delete"));
  await tap("Back");
  await tap("New shoot");
  await finishLaunch();
  expect(appNavigator.getCurrentRoute().name).toBe("NewShoot");
});
