import { getDevSetting } from './preview/environment';
import { startDevelopmentPreview } from './preview/previewServers';

async function main() {
  const apiUrl = getDevSetting('PUBLIC_URL');
  const port = Number(process.env.PREVIEW_PORT ?? 8080);
  await startDevelopmentPreview(port, apiUrl);
  console.log(`Preview: http://127.0.0.1:${port}`);
}

void main();
