// Holidays, templates and slots as the API sends them.

class CalendarSerializer {
  static holiday({ id, date, name, countryCode, bundled = false }) {
    return { id, date, name, countryCode, bundled };
  }

  static template({ id, developmentId, kind, weekday, start, end, capacity, firstDate, lastDate }) {
    return { id, developmentId, kind, weekday, start, end, capacity, firstDate, lastDate };
  }

  static slot({ id, developmentId, kind, date, startsAt, endsAt, capacity, bookedCount, isOpen }) {
    const placesLeft = isOpen ? Math.max(capacity - bookedCount, 0) : 0;
    return { id, developmentId, kind, date, startsAt, endsAt, capacity, bookedCount, placesLeft };
  }
}

module.exports = CalendarSerializer;
