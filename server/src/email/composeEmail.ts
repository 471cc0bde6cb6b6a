import type { SendMailOptions } from 'nodemailer';
import type { Config } from '../config';
import { createBookingToken } from '../studio/booking/token';
import { getBookingUrl, getStudioUrl } from '../studio/links';
import { createCalendarEvent, getClientEventSummary } from './calendarEvent';
import { createArtistContent, createClientContent } from './mailContent';
import { renderMail } from './mailLayout';
import type { AppointmentEmail } from './types';

/** MAIL_FROM is either an address or `Name <address>`. */
function getSenderAddress({ mailFrom }: Config): string {
  return mailFrom.match(/<(.+)>/)?.[1] ?? mailFrom;
}

export function composeAppointmentEmail(config: Config, email: AppointmentEmail): SendMailOptions {
  const { appointment, recipient } = email;
  const isForClient = email.party === 'client';
  const { publicUrl, secretKey } = config;
  const bookingUrl = getBookingUrl(publicUrl, createBookingToken(appointment.id, secretKey));
  const studioUrl = appointment.slug && getStudioUrl(publicUrl, appointment.slug);
  const content = isForClient
    ? createClientContent(email, { bookingUrl, studioUrl })
    : createArtistContent(email);
  const senderAddress = getSenderAddress(config);
  const calendarEvent = createCalendarEvent(appointment, {
    summary: isForClient
      ? getClientEventSummary(appointment)
      : `${appointment.clientName}: ${appointment.serviceName}`,
    url: isForClient ? bookingUrl : undefined,
    invitation: { organizerEmail: senderAddress, attendeeEmail: recipient },
  });

  return {
    // A mail that is sent again after a crash keeps its id, so that a mailbox can drop the copy.
    messageId: `<${email.emailLogId}@${senderAddress.split('@').at(-1)}>`,
    to: { name: '', address: recipient },
    from: isForClient ? { name: appointment.studioName, address: senderAddress } : config.mailFrom,
    replyTo: (isForClient ? appointment.artistEmail : appointment.clientEmail) ?? undefined,
    subject: content.subject,
    ...renderMail(content),
    icalEvent: email.hasCalendarAttachment ? calendarEvent : undefined,
  };
}
