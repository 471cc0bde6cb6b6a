import {
  DEFAULT_SEED,
  getEyeCrop,
  IDENTITY_TRANSFORMS,
  renderLashesSvg,
} from '@lashline/lash-geometry';
import sharp from 'sharp';
import type { Look, MapTemplate, Style } from '../../src/types/api.generated';
import { createStyleSource } from '../../src/utils/designSource';
import { loadPortrait, type TestAccount } from '../fixtures';

export const LONG_CLIENT_NAME = 'Alexandria Featherstonehaugh-Montgomery de la Cruz';
export const LONG_MAP_NAME =
  'Wedding set with the extra-soft outer corner and a lifted inner third';

const RENDER_SIZE = { width: 1040, height: 400 };

/** Analyses a portrait and saves a look of it, drawn as the try-on editor would. */
export async function addSampleLook(
  account: TestAccount,
  index: number,
  clientId: string | null = null,
): Promise<Look> {
  const photo = await account.addPhoto(await loadPortrait(index), clientId);
  const { eyes } = await account.analyzePhoto(photo.id);
  const { items: styles } = await account.request<{ items: Style[] }>('GET', '/styles');
  const { name, styleId, design } = createStyleSource(styles[(index * 3 + 2) % styles.length]!);
  const crop = getEyeCrop(eyes, photo, RENDER_SIZE.width / RENDER_SIZE.height);
  const render = await sharp(await loadPortrait(index))
    .resize(photo.width, photo.height)
    .extract({
      left: Math.ceil(crop.x),
      top: Math.ceil(crop.y),
      width: Math.floor(crop.width),
      height: Math.floor(crop.height),
    })
    .toBuffer();
  const lashes = Buffer.from(renderLashesSvg({ eyes, design, crop, ...RENDER_SIZE }));
  const jpeg = await sharp(render)
    .resize(RENDER_SIZE)
    .composite([{ input: lashes }])
    .toBuffer();
  return account.addRecord('looks', {
    name,
    styleId,
    clientId,
    photoId: photo.id,
    renderMediaId: (await account.uploadMedia(jpeg)).mediaId,
    transform: IDENTITY_TRANSFORMS,
    drawing: { eyes, design, seed: DEFAULT_SEED },
    favourite: index % 2 === 0,
  });
}

/** Adds three clients, each with a look, an analysis, a map and an inspiration. */
export async function addSampleLibrary(artist: TestAccount) {
  const { items: templates } = await artist.request<{ items: MapTemplate[] }>('GET', '/templates');
  const clients = [];
  for (const [index, name] of [LONG_CLIENT_NAME, 'Mei Tanaka', 'Priya Nair'].entries()) {
    const client = await artist.addRecord('clients', { name });
    const clientId = client.id;
    const template = templates[index * 4]!;
    await addSampleLook(artist, index, clientId);
    await artist.addRecord('maps', {
      ...template,
      name: index === 0 ? LONG_MAP_NAME : template.name,
      clientId,
      favourite: index === 2,
    });
    const photo = await artist.addPhoto(await loadPortrait(index + 3), clientId);
    await artist.addRecord('inspirations', {
      photoId: photo.id,
      clientId,
      note: 'Soft spikes over a short base. Ask about a brown set.',
    });
    clients.push(client);
  }
  return clients;
}
