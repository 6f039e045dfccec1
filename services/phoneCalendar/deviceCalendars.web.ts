// A browser can't reach the device's calendars. It exports a calendar file instead.
export const deviceCalendars = undefined;
