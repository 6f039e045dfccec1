import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { pickContact } from "./contactPicker";

const ZOE = {
  name: "Zoë Hart",
  phoneNumbers: [
    { label: "work", number: "020 7946 0000" },
    { label: "mobile", number: "07700 900123" },
  ],
  emails: [{ email: "zoe@example.com" }],
  addresses: [{ street: "1 Mill Lane" }],
  note: "Owes me lunch",
};
const DETAILS = {
  names: ["Zoë Hart"],
  company: "",
  phones: ["07700 900123", "020 7946 0000"],
  emails: ["zoe@example.com"],
  socials: [],
  notes: [],
};

function phoneWhere({ granted, picked }) {
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted });
  presentContactPickerAsync.mockImplementation(async () => {
    if (Platform.OS === "android" && picked && !granted) throw new Error("SecurityException");
    return picked;
  });
}

test("a pick gives the name, phones and e-mail, and only Android asks for access", async () => {
  phoneWhere({ granted: true, picked: ZOE });
  expect(await pickContact()).toEqual(DETAILS);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test("with access refused, an iPhone picks all the same, and Android says what to do", async () => {
  phoneWhere({ granted: false, picked: ZOE });
  expect(await pickContact().catch(({ message }) => message)).toEqual(
    Platform.select({ ios: DETAILS, android: expect.stringMatching(/or type the details/) }),
  );
});

test("a cancelled picker gives nothing", async () => {
  phoneWhere({ granted: true, picked: null });
  expect(await pickContact()).toBeUndefined();
});

test("what a contact lacks is empty", async () => {
  phoneWhere({
    granted: true,
    picked: { name: Platform.select({ android: "null null" }), company: "Hart & Co" },
  });
  expect(await pickContact()).toMatchObject({
    names: [""],
    company: "Hart & Co",
    phones: [],
    emails: [],
  });
});

test("the contact's photo does not stay in the cache", async () => {
  const folder = new Directory(Paths.cache, "Contacts");
  folder.create();
  const photo = new File(folder, "1-imageData.png");
  photo.create();
  expect(photo.exists).toBe(true);
  phoneWhere({ granted: true, picked: { ...ZOE, imageAvailable: true } });
  await pickContact();
  expect(photo.exists).toBe(false);
});
