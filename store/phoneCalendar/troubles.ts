/** Why the phone's calendar is not doing what the user chose, and how that is said. */
export const TROUBLES = {
  noAccess: "Shutterday has no access to your calendars. Allow it in this device's settings.",
  gone: "The Shutterday calendar is no longer on this device, so shoots are not being added.",
  hidden:
    "The Shutterday calendar can't be updated. In your calendar app, show it and turn on its sync.",
  handedOver: "This device no longer keeps your shoots in its calendar.",
  failed: "Your calendar could not be updated. Shutterday will try again.",
};

export type CalendarTrouble = keyof typeof TROUBLES;
