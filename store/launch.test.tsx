import { waitFor } from "@testing-library/react-native";

import { presence } from "@/services/sync/presence";

import { startApp } from "./launch";
import { autoSync, planner } from "./planner";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.useFakeTimers();

const regainNetwork = () => [false, true].forEach((online) => presence.setState({ online }));

test("no sync or purge starts before the records and the device's flags are loaded", async () => {
  const phases = [];
  jest
    .spyOn(autoSync, "onReturn")
    .mockImplementation(async () => phases.push(planner.state.getState().phase));
  startApp();
  regainNetwork();
  await waitFor(() => expect(phases).toContain("open"));
  regainNetwork();
  expect(phases).toEqual(["open", "open"]);
});
