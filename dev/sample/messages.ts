import { BOOKED, PAYMENT_DUE, SEE_YOU_SOON } from "@/domain/messages/builtInMessages";
import type { Envelope } from "@/domain/records";

import { idOf, type SampleKit } from "./kit";

export function sampleMessages({ all, at, updatedAt }: SampleKit): Envelope[] {
  const reworded = {
    ...SEE_YOU_SOON,
    updatedAt,
    body: SEE_YOU_SOON.body.replace("If anything", "Wear shoes that you can walk in. If anything"),
  };

  return [
    ...all("message", [
      {
        title: "Ask for a review",
        body: "Hi {name},\n\nIf you enjoyed your {shoot}, a short review would mean a lot.\n\nThank you!\n{studio name}",
      },
    ]),
    reworded,
    ...all(
      "sentMessage",
      [
        { message: BOOKED, shoot: 4, daysAway: -20 },
        { message: PAYMENT_DUE, shoot: 12, daysAway: -8 },
      ].map(({ message, shoot, daysAway }) => ({
        shootId: idOf("shoot", shoot),
        messageId: message.id,
        title: message.title,
        sentAt: at(daysAway, "12:15"),
        channel: "text" as const,
        confirmed: true,
      })),
    ),
  ];
}
