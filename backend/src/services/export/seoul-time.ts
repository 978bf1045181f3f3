const FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** As `2026-03-02 09:30`, which reads the same in every language. */
export function seoulDateTime(time: Date | string): string {
  return FORMAT.format(new Date(time));
}
