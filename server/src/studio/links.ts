export function getStudioUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}/book/${slug}`;
}

/** The private page on which a client views, moves or cancels a booking. */
export function getBookingUrl(publicUrl: string, bookingToken: string): string {
  return `${publicUrl}/booking/${bookingToken}`;
}
