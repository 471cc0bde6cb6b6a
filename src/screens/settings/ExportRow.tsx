import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useAccountExport } from './useAccountExport';

const BYTES_PER_MEGABYTE = 1_000_000;

/** The ZIP is streamed, so its total size is unknown. */
function describeProgress(byteCount: number): string {
  if (byteCount === 0) return 'Preparing your file…';
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB downloaded`;
}

export function ExportRow() {
  const { isRunning, byteCount, startExport, cancelExport } = useAccountExport();
  return (
    <ListRow
      icon={isRunning ? 'close-circle-outline' : 'tray-arrow-down'}
      title={isRunning ? 'Cancel export' : 'Export everything'}
      subtitle={isRunning ? describeProgress(byteCount) : 'Every record and photo, as a ZIP file'}
      trailing={isRunning && <ActivityIndicator color={colors.accent} />}
      onPress={isRunning ? cancelExport : startExport}
    />
  );
}
