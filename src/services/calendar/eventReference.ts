// The last line of each event that Lashline writes. It identifies our events without a stored
// mapping, also after a reinstall or on a second phone that shares the calendar. The server writes
// the same line with the source "google" (server/src/calendars/google/eventReference.ts).

export interface EventReference {
  source: string;
  appointmentId: string;
}

export function formatEventReference(ownerId: string, appointmentId: string): string {
  return `Lashline reference: device/${ownerId}/${appointmentId}`;
}

/** Returns undefined unless Lashline wrote the event for ownerId. */
export function parseEventReference(notes: string, ownerId: string): EventReference | undefined {
  const [, source, eventOwnerId, appointmentId] =
    notes.match(/Lashline reference: (google|device)\/([\w-]+)\/([\w-]+)/) ?? [];
  return source && appointmentId && eventOwnerId === ownerId
    ? { source, appointmentId }
    : undefined;
}
