import { EmptyState } from '../../components/EmptyState';

interface DeletedAnalysisNoticeProps {
  onRetake?(): void;
}

export function DeletedAnalysisNotice({ onRetake }: DeletedAnalysisNoticeProps) {
  return (
    <EmptyState
      icon="image-off-outline"
      title="This photo was deleted"
      message="Take a new one for a fresh analysis."
      action={onRetake && { label: 'New photo', icon: 'camera-outline', onPress: onRetake }}
    />
  );
}
