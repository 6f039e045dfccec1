import { waitFor } from "@testing-library/react-native";

import { onChanceToSync } from "@/services/sync/chances";

import { startApp } from "./launch";
import { autoSync, planner } from "./planner";

jest.mock("@/services/sync/chances");
jest.useFakeTimers();

test("no sync or purge starts before the records and the device's flags are loaded", async () => {
  const phases = [];
  jest
    .spyOn(autoSync, "quietly")
    .mockImplementation(async () => phases.push(planner.state.getState().phase));
  startApp();
  const [[reportNetwork]] = onChanceToSync.mock.calls;
  reportNetwork();
  await waitFor(() => expect(phases).toContain("open"));
  reportNetwork();
  expect(phases).toEqual(["open", "open"]);
});
