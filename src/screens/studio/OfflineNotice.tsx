import { NoticeBanner } from '../../components/NoticeBanner';
import { useIsOnline } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';

export function OfflineNotice() {
  if (useIsOnline()) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="wifi-off"
      title={OFFLINE_MESSAGE}
      message="You can save changes to your studio once you're back online."
    />
  );
}
