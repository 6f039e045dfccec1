import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { Shutterday } from "@/App";
import { create } from "@/domain/edits";
import { readDeviceZone } from "@/services/clock";
import { planner } from "@/store/planner";

// As on Hermes, `Date` stays in the zone that it started in, and only `Intl` hears of another.
const phone = { zone: "Europe/London" };
const { resolvedOptions } = Intl.DateTimeFormat.prototype;
jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockImplementation(function () {
  return { ...resolvedOptions.call(this), timeZone: phone.zone };
});

const listeners = new Set();
jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});
const become = (state) => act(async () => listeners.forEach((listener) => listener(state)));

/** No timer runs meanwhile. */
async function comeBack(instant, zone) {
  await become("background");
  jest.setSystemTime(Date.parse(instant));
  phone.zone = zone;
  await become("active");
}

test("Today follows the phone's clock across midnight and across zones", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-06-11T22:50Z") });
  readDeviceZone();
  await planner.open();
  await planner.apply(() => [
    create("reminder", "lab", {
      title: "Call the lab",
      dueAt: "2027-06-12T20:00:00.000Z",
      done: false,
    }),
  ]);
  await render(<Shutterday />);
  expect(await screen.findByText(/Friday 11 June/)).toBeOnTheScreen();

  for (const [instant, zone, day, due] of [
    ["2027-06-11T23:10Z", "Europe/London", /Saturday 12 June/, /21:00/],
    ["2027-06-12T13:00Z", "Pacific/Auckland", /Sunday 13 June/, /08:00/],
    ["2027-06-12T13:00Z", "America/New_York", /Saturday 12 June/, /16:00/],
  ]) {
    await comeBack(instant, zone);
    expect(screen.getByText(day)).toBeOnTheScreen();
    expect(screen.getByText(due)).toBeOnTheScreen();
  }

  // The phone can also learn its zone while the app is open.
  phone.zone = "America/St_Johns";
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText(/17:30/)).toBeOnTheScreen();
});
