import type { Look, Style } from '../../types/api.generated';

export function getLookName(look: Look, style: Style | undefined): string {
  return look.name || (style?.name ?? 'Custom look');
}
