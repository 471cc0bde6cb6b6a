import { randomUUID } from 'node:crypto';
import { type RequestHandler, Router } from 'express';
import { STYLES } from '../../catalogue/styles';
import { requireFound } from '../../http/HttpError';
import { sendMessagePage, sendPage } from '../../pages/sendPage';
import type { PublicStudio } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { formatDuration, formatService } from '../formatting';
import { getStudioUrl } from '../links';
import { toPublicStudio } from '../publicStudio';
import { selectPublishedStudio } from '../queries';
import { getRequestedDate, loadTimePicker } from './timePicker';

const STYLE_CARDS = STYLES.map(({ id, name, description }) => ({
  id,
  name,
  description,
  imageUrl: `/assets/styles/${id}.jpg`,
}));

function buildStudioPage(studio: PublicStudio, publicUrl: string) {
  const { slug, displayName, bio, showcase, services } = studio;
  return {
    title: displayName,
    openGraph: {
      description: bio || `Browse lash styles and book with ${displayName}.`,
      url: getStudioUrl(publicUrl, slug),
      imageUrl: publicUrl + (showcase[0]?.imageUrl ?? '/assets/eye.jpg'),
    },
    hasScript: true,
    studio,
    initial: displayName.match(/[\p{Letter}\p{Number}]/u)?.[0].toUpperCase() ?? '',
    styles: STYLE_CARDS,
    services: services.map((service) => ({
      ...service,
      duration: formatDuration(service.durationMin),
      summary: formatService(service.name, service.priceText),
      timesUrl: `/book/${slug}/services/${service.id}/times`,
    })),
    bookingId: randomUUID(),
  };
}

export function createBookPageRouter({ config, pool }: Dependencies): Router {
  const getStudioPage: RequestHandler<{ slug: string }> = async ({ params }, response) => {
    const studio = await selectPublishedStudio(pool, params.slug);
    if (!studio) {
      sendMessagePage(response.status(404), {
        title: "We can't find that studio",
        message: 'Check the link for typos, or ask your lash artist for their current one.',
      });
      return;
    }
    const serviceId = studio.acceptingBookings && studio.services[0]?.id;
    sendPage(response, 'studio', {
      ...buildStudioPage(toPublicStudio(studio), config.publicUrl),
      timePicker: serviceId && (await loadTimePicker(pool, studio.ownerId, { serviceId })),
    });
  };

  const getTimes: RequestHandler<{ slug: string; serviceId: string }> = async (
    request,
    response,
  ) => {
    const { slug, serviceId } = request.params;
    const { ownerId, services } = requireFound(await selectPublishedStudio(pool, slug));
    requireFound(services.find(({ id }) => id === serviceId));
    const query = { serviceId, requestedDate: getRequestedDate(request) };
    sendPage(response, 'times', await loadTimePicker(pool, ownerId, query));
  };

  return Router()
    .get('/book/:slug', getStudioPage)
    .get('/book/:slug/services/:serviceId/times', getTimes);
}
