/** The privacy policy. Keep it, and the stores' forms in docs/releasing.md, true to the code. */
export const PRIVACY_POLICY: { topic: string; paragraphs: string[] }[] = [
  {
    topic: "On your device",
    paragraphs: [
      "What you enter is stored on your device. Shutterday needs no account, shows no adverts and does not track you.",
      "Anyone who can unlock the device can read it, and your phone's own backup to Apple or Google may hold a copy. Delete all local data, in Settings, removes it from the device.",
    ],
  },
  {
    topic: "If you sign in to sync",
    paragraphs: [
      "The sync server keeps your e-mail address and a copy of your studio, to pass between your devices: clients and their details, shoots, places, money, notes and the rest.",
      "The copy is not encrypted there, so whoever hosts the server can read it. Their mail service sees your address and your sign-in codes.",
      "To stop strangers guessing a code, the server remembers for a year, in scrambled form, the networks that you signed in from, even if you delete your account.",
    ],
  },
  {
    topic: "If you use your phone's calendar",
    paragraphs: [
      "Once you switch it on, your shoots are copied there with clients' names, times and places, but no money or notes. So is time off, with its reason. That calendar's provider, and anyone you share it with, can read them.",
      "Busy times from your other calendars are only shown. They are never stored or synced.",
    ],
  },
  {
    topic: "Contacts and position",
    paragraphs: [
      "Shutterday reads only the contact that you pick, and your position only when you ask. What you then save is stored and synced like anything you type.",
    ],
  },
  {
    topic: "What you send",
    paragraphs: [
      "Messages, documents, exports and the error log leave only when you send them, through an app that you choose. Whoever has a backup file can read it. Directions hands the place to your maps app.",
    ],
  },
  {
    topic: "Deleting",
    paragraphs: [
      "What you delete is kept for 30 days, so that you can bring it back, and then erased. An issued invoice keeps its client's details.",
      "Deleting your account removes it and your studio from the server at once. Your devices keep their copies, and the host's own backups and logs may last longer.",
    ],
  },
];
