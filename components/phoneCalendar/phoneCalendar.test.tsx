import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { Shutterday } from "@/App";
import { client, enquiry, record, shoot } from "@/dev/testing/records";
import { update } from "@/domain/edits";
import { eventFor } from "@/domain/phoneCalendar/events";
import { bringBack } from "@/domain/sync/versions";
import { dayAt, daysAfter, instantOf } from "@/domain/time";
import { presence } from "@/services/sync/presence";
import { currentFormats } from "@/store/formats";
import { calendarKeeper, keepPhoneCalendar } from "@/store/phoneCalendar/calendarKeeper";
import { account, currentStudio, planner } from "@/store/planner";
import { toasts } from "@/store/toasts";

const { phone } = jest.requireMock("expo-calendar/legacy");
const isIos = Platform.OS === "ios";
const PATIENTLY = { timeout: 20_000 };

const today = dayAt(new Date());
const later = daysAfter(today, 40);
const mara = client("Mara Lind");
const booked = shoot(mara, { date: today, location: "Park", price: 800, notes: "Shy" });
const asked = enquiry(mara, { date: later });

const user = userEvent.setup();
const tap = async (name, role = "button") => user.press(await screen.findByRole(role, { name }));
const theSwitch = () => screen.findByLabelText("Shoots in your calendar");
const flip = async (on) => fireEvent(await theSwitch(), "change", { nativeEvent: { value: on } });
const isOn = async () => (await theSwitch()).props[isIos ? "value" : "on"];
const titles = () => phone.eventsOf("Shutterday").map(({ title }) => title);
const calendarShows = (...all) => waitFor(() => expect(titles()).toEqual(all), PATIENTLY);
const comeBack = () =>
  act(() => [false, true].forEach((inFront) => presence.setState({ inFront })));

const addEvent = (calendar, title, day, fields) =>
  phone.addEvent(phone.calendarNamed(calendar).id, {
    title,
    startDate: instantOf(day, "10:30"),
    endDate: instantOf(day, "11:30"),
    ...fields,
  });

async function open(path) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`shutterday://${path}`);
  await render(<Shutterday />);
}

async function turnOn() {
  await open("settings");
  await flip(true);
  await tap(isIos ? "iCloud" : "This device only");
  await calendarShows("Portrait: Mara Lind");
}

beforeAll(async () => {
  await planner.open();
  keepPhoneCalendar();
});

beforeEach(async () => {
  await account.eraseDevice();
  await planner.apply(() => [mara, booked, asked].map(bringBack));
  Object.assign(phone, { access: "undetermined", answer: "granted", forms: [], calls: [] });
  phone.events.clear();
  phone.calendars.splice(3);
  toasts.setState({ current: undefined });
});

test("granted: the calendar follows a cancel and its Undo, and turning off removes only its own", async () => {
  await calendarKeeper.follow();
  expect(phone.calls).toEqual([]);
  await turnOn();
  const undo = await act(() => planner.apply(() => [update(booked, { status: "cancelled" })]));
  await calendarShows();
  await act(() => planner.apply(undo));
  await calendarShows("Portrait: Mara Lind");

  addEvent("Shutterday", "Buy batteries", today);
  await flip(false);
  await tap("Remove them");
  await calendarShows("Buy batteries");
  expect(await isOn()).toBe(false);
});

test("refused: it says why, and stays off", async () => {
  phone.answer = "denied";
  await open("settings");
  await flip(true);
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await isOn()).toBe(false);
  expect(phone.calls).toEqual(["requestCalendarPermissionsAsync"]);
});

test("withdrawn: it is explained once, and the calendar catches up when access returns", async () => {
  await turnOn();
  phone.access = "denied";
  const { serial } = toasts.getState();
  await comeBack();
  await screen.findByRole("button", { name: "Open settings" }, PATIENTLY);
  await act(() => planner.apply(() => [update(mara, { name: "Mara Berg" })]));
  await act(calendarKeeper.follow);
  expect(toasts.getState().serial).toBe(serial + 1);

  phone.access = "granted";
  await comeBack();
  await calendarShows("Portrait: Mara Berg");
});

test.each([
  ["Remove them", []],
  ["Leave them", ["Portrait: Mara Lind"]],
])("deleting all local data asks about the events: %s", async (answer, left) => {
  await turnOn();
  for (const name of ["Delete all local data", "Delete everything", answer]) await tap(name);
  await waitFor(() => expect(currentStudio().shoot.rows()).toEqual([]), PATIENTLY);
  await act(calendarKeeper.follow);
  expect(titles()).toEqual(left);
});

test("busy times of the picked calendars show on a day, in the editor and on an enquiry", async () => {
  await turnOn();
  const weekly = { recurrenceRule: { frequency: "weekly", occurrence: 2 } };
  addEvent("Family", "Swimming", daysAfter(today, -7), weekly);
  addEvent("Family", "Not this", today, { availability: "free" });
  addEvent("Work", "Not this", today);
  addEvent("Family", "Rome", daysAfter(later, -9), {
    endDate: instantOf(daysAfter(later, 9), "12:00"),
  });
  await tap(/^Busy times/);
  await tap("Family", "checkbox");
  expect(screen.queryByRole("checkbox", { name: "Shutterday" })).toBeNull();

  await screen.unmount();
  await open("calendar");
  await tap(new RegExp(`^${currentFormats().weekdayAndDay(today)}.*1 slot`));
  expect(await screen.findByText("Swimming")).toBeOnTheScreen();
  expect(screen.queryByText("Not this")).toBeNull();

  await screen.unmount();
  await open(`shoots/${booked.id}/edit`);
  expect(await screen.findByText("In your calendar: Swimming, 10:30–11:30.")).toBeOnTheScreen();

  await screen.unmount();
  await open(`enquiries/${asked.id}`);
  expect(await screen.findByText("In your calendar: Rome, all day")).toBeOnTheScreen();
  const stored = [await planner.everything(), planner.flags.state.getState()];
  expect(JSON.stringify(stored)).not.toMatch(/Swimming|Rome/);
  phone.events.clear();
  await act(() => presence.setState({ inFront: false }));
  await comeBack();
  expect(await screen.findByText("You are free")).toBeOnTheScreen();
});

test("the link in time off's event opens its day", async () => {
  const off = record("dayOff", { from: later, to: later, reason: "Rome" });
  await planner.apply(() => [bringBack(off)]);
  await open(eventFor(currentStudio(), off).link.replace("shutterday://", ""));
  const day = new RegExp(`^${currentFormats().weekdayAndDay(later)}`);
  expect(await screen.findByRole("heading", { name: day })).toBeOnTheScreen();
});

test.each([
  [18, "saved", "Added to your calendar"],
  [18, "canceled", undefined],
  [16, "saved", "Added to your calendar"],
])("Add to calendar opens the system's form (iOS %s, %s)", async (iosVersion, formAction, said) => {
  Object.assign(phone, { iosVersion, formAction });
  if (isIos) jest.spyOn(Platform, "Version", "get").mockReturnValue(`${iosVersion}.4`);
  await open(`shoots/${booked.id}`);
  await tap("Share");
  await tap("Add to calendar");
  await waitFor(() => expect(phone.forms).toHaveLength(1));
  expect(phone.forms[0]).toMatchObject({
    title: "Portrait: Mara Lind",
    location: "Park",
    notes: `shutterday://shoots/${booked.id}`,
    startDate: instantOf(today, "10:00"),
  });
  expect(phone.access).toBe(isIos && iosVersion < 17 ? "granted" : "undetermined");
  expect(toasts.getState().current?.message).toBe(isIos ? said : undefined);
});
