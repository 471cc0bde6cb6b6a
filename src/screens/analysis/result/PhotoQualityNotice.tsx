import { NoticeBanner } from '../../../components/NoticeBanner';
import type { PhotoQualityWarning } from '../../../types/api.generated';

interface PhotoQualityNoticeProps {
  warnings: PhotoQualityWarning[];
  onRetake(): void;
}

const WARNING_TEXTS: Record<PhotoQualityWarning, string> = {
  smile: 'A smile narrows the eyes, so a relaxed face reads truer.',
  pose: 'The head is turned or tipped, which can skew the shape.',
  blur: 'The photo is blurry, so the lid is harder to read.',
  dark: 'The photo is dark, so the crease is harder to see.',
  small: 'The eyes are small in this photo. Move closer for more detail.',
  'one-eye': 'One eye cannot show tilt or spacing.',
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
