/** Formats `instant` as ISO 8601 in the zone at `utcOffsetSeconds`: `2027-01-10T09:41:07+03:00`. */
export function formatLocalTime(instant: Date, utcOffsetSeconds: number): string {
  const clockTime = new Date(instant.getTime() + utcOffsetSeconds * 1000).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetSeconds) * 1000).toISOString().slice(11, 16);
  return `${clockTime}${utcOffsetSeconds < 0 ? "-" : "+"}${offset}`;
}
