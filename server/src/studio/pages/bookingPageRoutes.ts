import { type Request, type RequestHandler, type Response, Router } from 'express';
import { isUpcoming } from '../../booking/appointmentRules';
import { getLocalDate } from '../../booking/timeZone';
import { createCalendarEvent, getClientEventSummary } from '../../email/calendarEvent';
import type { AppointmentDetails } from '../../email/types';
import { requireFound } from '../../http/HttpError';
import { sendMessagePage, sendPage } from '../../pages/sendPage';
import type { Dependencies } from '../../types/dependencies';
import { findBookingByToken } from '../booking/visitorBooking';
import { getBookingUrl } from '../links';
import { buildBookingPage, buildBookingSummary } from './bookingPage';
import { getRequestedDate, loadTimePicker } from './timePicker';

type TokenParameters = { token: string };

type BookingHandler = (
  booking: AppointmentDetails,
  request: Request<TokenParameters>,
  response: Response,
) => void | Promise<void>;

/** The pages behind a booking's private link. All are GET routes that change nothing. */
export function createBookingPageRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;

  function createBookingHandler(handler: BookingHandler): RequestHandler<TokenParameters> {
    return async (request, response) => {
      const booking = await findBookingByToken(dependencies, request.params.token);
      if (booking) return handler(booking, request, response);
      sendMessagePage(response.status(404), {
        title: "We can't find that booking",
        message: 'Use the link in your latest e-mail, or get in touch with your lash artist.',
      });
    };
  }

  function loadMoveTimes({ id, ownerId, start }: AppointmentDetails, requestedDate?: string) {
    return loadTimePicker(pool, ownerId, {
      appointmentId: id,
      excludedStart: start,
      requestedDate,
    });
  }

  const getBookingPage = createBookingHandler((booking, { params, query }, response) => {
    sendPage(response, 'booking', buildBookingPage(booking, params.token, 'moved' in query));
  });

  const getMovePage = createBookingHandler(async (booking, { params }, response) => {
    const summary = buildBookingSummary(booking, params.token);
    if (!isUpcoming(booking)) return response.redirect(summary.bookingPath);
    const timePicker = await loadMoveTimes(booking, getLocalDate(booking.start, booking.timezone));
    sendPage(response, 'move', { ...summary, title: 'Move your booking', timePicker });
  });

  const getTimes: RequestHandler<TokenParameters> = async (request, response) => {
    const booking = requireFound(await findBookingByToken(dependencies, request.params.token));
    sendPage(response, 'times', await loadMoveTimes(booking, getRequestedDate(request)));
  };

  const getCalendarFile = createBookingHandler((booking, { params }, response) => {
    const { content } = createCalendarEvent(booking, {
      summary: getClientEventSummary(booking),
      url: getBookingUrl(config.publicUrl, params.token),
    });
    response.set('Cache-Control', 'no-store').attachment('appointment.ics').send(content);
  });

  return Router()
    .get('/booking/:token', getBookingPage)
    .get('/booking/:token/move', getMovePage)
    .get('/booking/:token/times', getTimes)
    .get('/booking/:token/event.ics', getCalendarFile);
}
