import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createPreviewDeviceServices } from './device/previewDeviceServices';

declare global {
  interface Window {
    /** Lets e2e tests and screenshot scenes open a screen directly. */
    previewNavigation: typeof navigationRef;
  }
}

const rootElement = document.getElementById('root');
if (!rootElement?.dataset.apiUrl) throw new Error('The page has no #root with data-api-url.');

window.previewNavigation = navigationRef;
createRoot(rootElement).render(
  <App services={createPreviewDeviceServices(rootElement.dataset.apiUrl)} />,
);
