import { isUpcoming } from '../../booking/appointmentRules';
import { getClientEventSummary } from '../../email/calendarEvent';
import type { AppointmentDetails } from '../../email/types';
import { formatEventTime, formatService, listDetails } from '../formatting';

function getGoogleCalendarUrl(booking: AppointmentDetails): string {
  const formatInstant = (instant: string) => instant.replace(/[-:]|\.\d+/g, '');
  const parameters = new URLSearchParams({
    action: 'TEMPLATE',
    text: getClientEventSummary(booking),
    dates: `${formatInstant(booking.start)}/${formatInstant(booking.end)}`,
    location: booking.location,
  });
  return `https://calendar.google.com/calendar/render?${parameters}`;
}

function describeStatus(booking: AppointmentDetails, isMoved: boolean) {
  if (booking.status === 'cancelled') {
    const introduction = 'We hope to see you another time.';
    return { icon: 'cross', heading: 'Booking cancelled', introduction };
  }
  if (!isUpcoming(booking)) {
    const introduction = 'It can no longer be moved or cancelled.';
    return { icon: 'clock', heading: 'This booking has passed', introduction };
  }
  return {
    icon: 'check',
    heading: isMoved ? 'Your booking has moved' : "You're booked in",
    introduction: booking.visitorEmail
      ? `Look out for the details at ${booking.visitorEmail}.`
      : `${booking.studioName} is expecting you.`,
  };
}

/** The data that the booking page and the move page share. It has nothing of the client record. */
export function buildBookingSummary(booking: AppointmentDetails, token: string) {
  return {
    hasScript: true,
    bookingPath: `/booking/${token}`,
    apiUrl: `/public/bookings/${token}`,
    eventTime: formatEventTime(booking),
    serviceSummary: formatService(booking.serviceName, booking.priceText),
  };
}

/** Builds the data of templates/pages/booking.eta. */
export function buildBookingPage(booking: AppointmentDetails, token: string, isMoved: boolean) {
  const summary = buildBookingSummary(booking, token);
  const status = describeStatus(booking, isMoved);
  return {
    ...summary,
    ...status,
    title: `${status.heading} · ${booking.studioName}`,
    isUpcoming: isUpcoming(booking),
    details: listDetails({
      Service: summary.serviceSummary,
      Studio: [booking.studioName, booking.location].filter(Boolean).join('\n'),
      'Booking policy': isUpcoming(booking) && booking.bookingPolicy,
    }),
    googleCalendarUrl: getGoogleCalendarUrl(booking),
    studioUrl: booking.slug && `/book/${booking.slug}`,
  };
}
