import { openApp } from '../fixtures';
import { scene } from './scene';

scene('home of a new artist', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await capture('home-artist-empty');
});
