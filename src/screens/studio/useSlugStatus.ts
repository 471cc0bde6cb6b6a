import { useEffect, useState } from 'react';
import { useApi } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStore';
import { checkSlugAvailable } from '../../services/api/studio';

export type SlugStatus = 'unknown' | 'checking' | 'available' | 'taken';

const DEBOUNCE_MS = 300;

/** Asks the server about slug once typing pauses. Pass null to check nothing. */
export function useSlugStatus(slug: string | null): SlugStatus {
  const api = useApi();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ slug: string; status: SlugStatus }>();

  useEffect(() => {
    if (!slug || !isOnline) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const status = await checkSlugAvailable(api, slug).then<SlugStatus, SlugStatus>(
        (isAvailable) => (isAvailable ? 'available' : 'taken'),
        () => 'unknown',
      );
      if (isCurrent) setResult({ slug, status });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, isOnline, slug]);

  if (!slug || !isOnline) return 'unknown';
  return result?.slug === slug ? result.status : 'checking';
}
