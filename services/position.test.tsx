import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { currentPosition } from "./position";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const HERE = { latitude: 59.327415, longitude: 18.068581 };

function phoneWhere({ granted, accuracy }) {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { ...HERE, accuracy, altitude: 28 } });
}

test.each([2000, null])(
  "a position with an accuracy of %s m is not passed off as exact",
  async (accuracy) => {
    phoneWhere({ granted: true, accuracy });
    expect(await currentPosition()).toEqual({ latitude: 59.33, longitude: 18.07 });
  },
);

test("an exact position, where the user allows one, stays exact", async () => {
  phoneWhere({ granted: true, accuracy: 8 });
  expect(await currentPosition()).toEqual(HERE);
});

test("with access refused or withdrawn, nothing is read, and it says what to do", async () => {
  phoneWhere({ granted: false });
  await expect(currentPosition()).rejects.toThrow(/or type the coordinates/);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});
