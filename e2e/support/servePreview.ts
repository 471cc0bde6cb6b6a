import { startReleasePreview } from '../../dev/preview/previewServers';
import { API_URL, PORTS } from './addresses';

void startReleasePreview(PORTS.preview, API_URL);
