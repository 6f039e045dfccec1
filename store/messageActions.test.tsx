import { setStringAsync } from "expo-clipboard";
import * as Mail from "expo-mail-composer";
import * as Sms from "expo-sms";
import { Linking, Platform, Share } from "react-native";

import { sendBy } from "./messageActions";
import { toasts } from "./toasts";

const outgoing = {
  phone: "+44 7700 900123",
  email: "mara@example.com",
  subject: "Hi",
  body: "A & B",
};

beforeEach(() => {
  Sms.isAvailableAsync.mockResolvedValue(true);
  Mail.isAvailableAsync.mockResolvedValue(true);
});

test.each([
  ["sent", { channel: "text", confirmed: true }],
  ["unknown", { channel: "text", confirmed: false }],
  ["cancelled", undefined],
])("a text that the system calls %s", async (result, sending) => {
  Sms.sendSMSAsync.mockResolvedValue({ result });
  expect(await sendBy("text", outgoing)).toEqual(sending);
  expect(Sms.sendSMSAsync).toHaveBeenLastCalledWith("+447700900123", "A & B");
});

test.each([
  ["sent", true],
  ["undetermined", false],
  ["cancelled", undefined],
  ["saved", undefined],
])("only iOS is believed when it calls an e-mail %s", async (status, confirmed) => {
  Mail.composeAsync.mockResolvedValue({ status });
  const attachments = ["file:///quote.pdf"];
  const sending = await sendBy("email", { ...outgoing, attachments });
  expect(sending?.confirmed).toBe(Platform.OS === "ios" ? confirmed : false);
  expect(Mail.composeAsync).toHaveBeenLastCalledWith({
    recipients: ["mara@example.com"],
    subject: "Hi",
    body: "A & B",
    attachments,
  });
});

test("without a composer a link is opened, unless it would drop a file", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue();
  Sms.isAvailableAsync.mockResolvedValue(false);
  Mail.isAvailableAsync.mockResolvedValue(false);
  for (const channel of ["text", "email"])
    expect(await sendBy(channel, outgoing)).toEqual({ channel, confirmed: false });
  expect(
    await sendBy("email", { ...outgoing, attachments: ["file:///quote.pdf"] }),
  ).toBeUndefined();
  expect(toasts.getState().current.message).toMatch(/Share the file instead/);
  expect(open.mock.calls.flat()).toEqual([
    "sms:+447700900123?&body=A%20%26%20B",
    "mailto:mara@example.com?subject=Hi&body=A%20%26%20B",
  ]);
});

test("sharing and copying never count as sent, and a dismissed sheet counts as nothing", async () => {
  jest
    .spyOn(Share, "share")
    .mockResolvedValueOnce({ action: "sharedAction" })
    .mockResolvedValueOnce({ action: "dismissedAction" });
  setStringAsync.mockResolvedValue(true);
  expect(await sendBy("share", outgoing)).toEqual({ channel: "share", confirmed: false });
  expect(await sendBy("share", outgoing)).toBeUndefined();
  expect(await sendBy("copy", outgoing)).toEqual({ channel: "copy", confirmed: false });
});
