// The last line of each event that Lashline writes. The phone's calendar API exposes an event's
// notes but not Google's private properties, so both sides recognise our events by this text.
// The app writes the same line with the source "device" (src/services/calendar/eventReference.ts).

export function formatEventReference(ownerId: string, appointmentId: string): string {
  return `Lashline reference: google/${ownerId}/${appointmentId}`;
}

/** Also true for an event that the owner's phone wrote to a Google account. */
export function hasEventReference(description: string, ownerId: string): boolean {
  return new RegExp(`Lashline reference: (google|device)/${ownerId}/`).test(description);
}
