import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { emulateFontScale } from './device/preview/fontScale';
import { createPreviewDeviceServices } from './device/previewDeviceServices';

declare global {
  interface Window {
    /** Lets e2e tests and screenshot scenes open a screen directly. */
    previewNavigation: typeof navigationRef;
    /** The system font scale to emulate. Screenshot scenes set it before the page loads. */
    previewFontScale?: number;
  }
}

const rootElement = document.getElementById('root');
if (!rootElement?.dataset.apiUrl) throw new Error('The page has no #root with data-api-url.');

if (window.previewFontScale) emulateFontScale(window.previewFontScale);
window.previewNavigation = navigationRef;
createRoot(rootElement).render(
  <App services={createPreviewDeviceServices(rootElement.dataset.apiUrl)} />,
);
