/** A page turns with its browser, and cannot turn it. */
export function TurnScreenButton(): null {
  return null;
}
