// Stands in for expo-calendar/legacy, after its Swift and Kotlin sources. What EventKit and Android's
// provider do underneath is as they are known to behave, and was not seen on a device.
const DAY = 86_400_000;
const FOUR_YEARS = 1461 * DAY;

const SOURCES = {
  ios: {
    cloud: { id: "source-icloud", type: "caldav", name: "iCloud" },
    google: { id: "source-google", type: "caldav", name: "Gmail" },
  },
  android: {
    cloud: { type: "com.google", name: "anna@example.com", isLocalAccount: false },
    google: { type: "com.google", name: "work@example.com", isLocalAccount: false },
  },
};

const timeOf = (date) => new Date(date).getTime();
const iso = (date) => new Date(date).toISOString();

function insist(condition, message) {
  if (!condition) throw new Error(message);
}

/** A phone with the calendars Family ("1"), Work ("2") and Holidays ("3"). */
export function phoneWithCalendars(os) {
  const isIos = os === "ios";
  const { cloud, google } = SOURCES[os];
  let serial = 0;

  const phone = {
    access: "undetermined",
    /** What the user says when the system asks. */
    answer: "granted",
    formAction: "saved",
    iosVersion: 18,
    calendars: [],
    events: new Map(),
    forms: [],
    calls: [],
    /** Wraps each call, so that a test can fail it before or after it has taken effect. */
    around: (run) => run(),
    addCalendar(title, source = cloud, fields = {}) {
      const own = isIos ? {} : { name: title, isVisible: true, isSynced: true };
      const calendar = {
        id: String(++serial),
        title,
        source,
        allowsModifications: true,
        ...own,
        ...fields,
      };
      phone.calendars.push(calendar);
      return calendar.id;
    },
    addEvent: (calendarId, details) => save({ id: `event-${++serial}`, calendarId }, details),
    calendarNamed: (name) => phone.calendars.find(({ title }) => title === name),
    eventsOf: (name) =>
      [...phone.events.values()].filter(
        ({ calendarId }) => calendarId === phone.calendarNamed(name)?.id,
      ),
  };
  phone.addCalendar("Family");
  phone.addCalendar("Work", google);
  phone.addCalendar(
    "Holidays",
    { ...cloud, name: "Subscribed", ...(isIos && { id: "source-other" }) },
    { allowsModifications: false },
  );

  function save(stored, details) {
    const given = Object.fromEntries(
      Object.entries(details).filter(([, value]) => value !== undefined),
    );
    // Swift's record has defaults where Kotlin's has nulls, which leave a column alone.
    const blank = {
      title: "",
      location: "",
      notes: "",
      allDay: false,
      alarms: [],
      availability: "notSupported",
    };
    const event = isIos
      ? { ...stored, ...blank, ...given }
      : {
          title: null,
          location: null,
          notes: null,
          allDay: false,
          alarms: [],
          availability: "busy",
          ...stored,
          timeZone: "device",
          endTimeZone: "device",
          ...given,
          url: undefined,
          status: undefined,
        };
    let [start, end] = [timeOf(event.startDate), timeOf(event.endDate)];
    insist(start <= end, "The start date must be before the end date.");
    if (event.allDay && isIos) {
      start = new Date(start).setHours(0, 0, 0, 0);
      end = new Date(end).setHours(23, 59, 59, 0);
    } else if (event.allDay) {
      insist(
        event.timeZone === "UTC" && start % DAY === 0 && end % DAY === 0,
        "Whole days are in UTC",
      );
    }
    phone.events.set(event.id, { ...event, startDate: iso(start), endDate: iso(end) });
    return event.id;
  }

  /** Only weekly rules. Every occurrence has the event's id. */
  const occurrencesOf = (event) =>
    Array.from({ length: event.recurrenceRule?.occurrence ?? 1 }, (_, week) => ({
      ...event,
      ...(isIos && {
        timeZone: "GMT+1",
        location: event.location || undefined,
        notes: event.notes || null,
      }),
      startDate: iso(timeOf(event.startDate) + week * 7 * DAY),
      endDate: iso(timeOf(event.endDate) + week * 7 * DAY),
    }));

  const permission = () => ({ status: phone.access, granted: phone.access === "granted" });
  const checkAccess = () => insist(phone.access === "granted", "CALENDAR permission is required");

  const open = {
    getCalendarPermissionsAsync: permission,
    requestCalendarPermissionsAsync() {
      if (phone.access === "undetermined") phone.access = phone.answer;
      return permission();
    },
    getSourcesAsync() {
      insist(isIos, "Calendar.getSourcesAsync is not available on android");
      return [{ id: "source-local", type: "local", name: "Default" }, cloud, google];
    },
    createEventInCalendarAsync(details) {
      if (isIos && phone.iosVersion < 17) checkAccess();
      phone.forms.push(details);
      return { action: isIos ? phone.formAction : "done", id: null };
    },
  };

  const guarded = {
    getCalendarsAsync(type) {
      insist(!isIos || type === "event", "REMINDERS permission is required");
      return phone.calendars.map((calendar) => ({ ...calendar }));
    },
    createCalendarAsync(details) {
      if (isIos) {
        insist(details.entityType === "event", "The entity type is not supported");
        insist(
          details.sourceId !== google.id,
          "That account does not allow calendars to be added or removed.",
        );
        const source = open.getSourcesAsync().find(({ id }) => id === details.sourceId);
        return phone.addCalendar(details.title, source);
      }
      for (const field of ["name", "title", "source", "color", "ownerAccount", "accessLevel"])
        insist(details[field], `Value for field '${field}' is required`);
      const { title, source, name, isVisible = false, isSynced = false } = details;
      return phone.addCalendar(title, source, { name, isVisible, isSynced });
    },
    getEventsAsync(ids, startDate, endDate) {
      insist(ids.length > 0, "getEventsAsync must be called with a non-empty array");
      const from = timeOf(startDate);
      const to = Math.min(timeOf(endDate), isIos ? from + FOUR_YEARS : Infinity);
      const named = phone.calendars.filter(
        ({ id, isVisible, isSynced }) => ids.includes(id) && (isIos || (isVisible && isSynced)),
      );
      const searched = isIos && named.length === 0 ? phone.calendars : named;
      return [...phone.events.values()]
        .filter(({ calendarId }) => searched.some(({ id }) => id === calendarId))
        .flatMap(occurrencesOf)
        .filter((event) => {
          const [start, end] = [timeOf(event.startDate), timeOf(event.endDate)];
          return isIos ? start < to && end > from : start >= from && end <= to;
        });
    },
    createEventAsync(calendarId, details) {
      insist(
        phone.calendars.some(({ id }) => id === calendarId),
        "The calendar could not be found",
      );
      return phone.addEvent(calendarId, details);
    },
    updateEventAsync(id, details) {
      if (phone.events.has(id)) return save(phone.events.get(id), details);
      insist(!isIos, "The event could not be found");
      return id;
    },
    deleteEventAsync(id, { futureEvents } = {}) {
      const event = phone.events.get(id);
      insist(isIos || event, "The event could not be deleted");
      const [, ...later] = event && isIos && !futureEvents ? occurrencesOf(event) : [];
      if (later.length === 0) phone.events.delete(id);
      else
        phone.events.set(id, {
          ...later[0],
          recurrenceRule: { ...event.recurrenceRule, occurrence: later.length },
        });
    },
  };

  const calls = Object.entries({ ...open, ...guarded }).map(([name, call]) => [
    name,
    async (...parameters) =>
      phone.around(
        () => {
          phone.calls.push(name);
          if (name in guarded) checkAccess();
          return call(...parameters);
        },
        name,
        parameters,
      ),
  ]);

  phone.library = {
    ...Object.fromEntries(calls),
    EntityTypes: { EVENT: "event" },
    Availability: { BUSY: "busy" },
    CalendarAccessLevel: { OWNER: "owner" },
  };
  return phone;
}
