import helmet from 'helmet';
import type { Config } from '../config';

export function createSecurityHeaders({ publicUrl }: Config) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The studio page previews the visitor's photo from a blob.
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}
