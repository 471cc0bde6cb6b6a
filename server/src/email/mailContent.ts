import { formatEventTime, formatService, listDetails } from '../studio/formatting';
import type { MailContent } from './mailLayout';
import type { AppointmentDetails, AppointmentEmail, EmailKind } from './types';

export type SubjectAndContent = MailContent & { subject: string };

interface ClientLinks {
  bookingUrl: string;
  studioUrl: string | null;
}

const SUBJECT_PREFIXES: Record<EmailKind, string> = {
  confirm: 'Confirmed',
  reschedule: 'Moved',
  cancel: 'Cancelled',
  reminder: 'Reminder',
};

function createSharedContent(appointment: AppointmentDetails, kind: EmailKind, topic: string) {
  const eventTime = formatEventTime(appointment);
  return {
    subject: `${SUBJECT_PREFIXES[kind]}: ${topic}, ${eventTime.summary}`,
    senderName: appointment.studioName,
    event: { ...eventTime, isCancelled: kind === 'cancel' },
  };
}

function formatPreviousStart({ appointment, previousStart }: AppointmentEmail): string | null {
  return previousStart ? formatEventTime({ ...appointment, start: previousStart }).summary : null;
}

export function createClientContent(
  email: AppointmentEmail,
  { bookingUrl, studioUrl }: ClientLinks,
): SubjectAndContent {
  const { appointment, kind } = email;
  const { clientName, studioName, serviceName, priceText, location, bookingPolicy } = appointment;
  const { heading, news } = {
    confirm: { heading: "You're booked in", news: 'is confirmed' },
    reschedule: { heading: 'Your appointment has moved', news: 'has a new time' },
    cancel: { heading: 'Your appointment is cancelled', news: 'has been cancelled' },
    reminder: { heading: 'See you soon', news: 'is nearly here' },
  }[kind];
  const isCancelled = kind === 'cancel';
  const content = {
    ...createSharedContent(appointment, kind, `${serviceName} at ${studioName}`),
    heading,
    introduction: `Hello ${clientName}, your appointment with ${studioName} ${news}.`,
    details: listDetails({
      Was: formatPreviousStart(email),
      Service: formatService(serviceName, priceText),
      Where: !isCancelled && location,
      'Booking policy': !isCancelled && bookingPolicy,
    }),
  };
  if (isCancelled) {
    return { ...content, action: studioUrl ? { label: 'Book again', url: studioUrl } : undefined };
  }
  return {
    ...content,
    action: { label: 'Move or cancel', url: bookingUrl },
    footnote: 'This link is private: anyone who has it can change your booking.',
  };
}

export function createArtistContent(email: AppointmentEmail): SubjectAndContent {
  const { appointment, kind } = email;
  const { clientEmail, serviceName, priceText, source } = appointment;
  const clientName = appointment.clientName ?? 'A client';
  const bookingNews = source === 'studio' ? 'booked through your studio page' : 'is booked in';
  const { heading, introduction } = {
    confirm: { heading: 'New booking', introduction: `${clientName} ${bookingNews}.` },
    reschedule: { heading: 'Booking moved', introduction: `${clientName} has a new time.` },
    cancel: { heading: 'Booking cancelled', introduction: 'This time is free again.' },
  }[kind === 'reminder' ? 'confirm' : kind];
  return {
    ...createSharedContent(appointment, kind, `${clientName}, ${serviceName}`),
    heading,
    introduction,
    details: listDetails({
      Was: formatPreviousStart(email),
      Client: clientName,
      'E-mail': clientEmail ?? "No address, so we haven't e-mailed them.",
      Service: formatService(serviceName, priceText),
    }),
    footnote: 'Open Lashline on your phone to see your calendar.',
  };
}
