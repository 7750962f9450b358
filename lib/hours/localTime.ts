/** The wall clock of a campground. */
export interface LocalTime {
  /** Carries only the calendar date. It is noon on the device, which no daylight saving change skips. */
  date: Date;
  /** "HH:mm" */
  time: string;
  /** As in "Central Time". */
  zoneName: string;
}

/** Returns the wall clock in `timeZone` at `instant`, or null when the device rejects `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): LocalTime | null {
  let parts: Intl.DateTimeFormatPart[];
  try {
    parts = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'long',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }).formatToParts(instant);
  } catch {
    return null;
  }
  const getPart = (type: Intl.DateTimeFormatPartTypes) => parts.find((part) => part.type === type)?.value ?? '';
  // Hermes on iOS splits the zone's name into one part per word.
  const zoneParts = parts.slice(parts.findIndex((part) => part.type === 'timeZoneName'));
  return {
    date: new Date(Number(getPart('year')), Number(getPart('month')) - 1, Number(getPart('day')), 12),
    time: `${getPart('hour').padStart(2, '0')}:${getPart('minute')}`,
    // The name labels the hours of every season, so it omits the offset that is in effect now.
    zoneName: zoneParts
      .map((part) => part.value)
      .join('')
      .replace(/ (Standard|Daylight) /, ' '),
  };
}
