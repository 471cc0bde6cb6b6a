import { NoticeBanner } from '../../../components/NoticeBanner';
import type { PhotoQualityWarning } from '../../../types/api.generated';

interface PhotoQualityNoticeProps {
  warnings: PhotoQualityWarning[];
  onRetake(): void;
}

const WARNING_TEXTS: Record<PhotoQualityWarning, string> = {
  smile: 'A smile can skew the result.',
  pose: 'A turned head can skew the shape.',
  blur: 'Blur hides the detail of the lid.',
  dark: 'Low light can hide the crease.',
  small: 'A closer photo would show more.',
  'one-eye': 'One eye shows no tilt or spacing.',
};

export function PhotoQualityNotice({ warnings, onRetake }: PhotoQualityNoticeProps) {
  if (warnings.length === 0) return null;
  return (
    <NoticeBanner
      tone={warnings.every((warning) => warning === 'one-eye') ? 'info' : 'warning'}
      message={warnings.map((warning) => WARNING_TEXTS[warning]).join(' ')}
      action={{ label: 'Retake', onPress: onRetake }}
    />
  );
}
