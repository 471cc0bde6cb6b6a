import type { GoogleConfig } from '../../src/config';

export async function startGoogleStandIn(): Promise<{ config: GoogleConfig | null }> {
  return { config: null };
}
