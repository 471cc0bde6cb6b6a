import { string } from 'yup';

const MAX_SLUG_LENGTH = 30;

/** Converts what people type, such as "@Maya’s Lashes", to a slug. Other characters stay. */
export function normalizeSlug(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’@]/g, '')
    .replace(/[\s_.]+/g, '-');
}

export function suggestSlug(displayName: string): string {
  return normalizeSlug(displayName)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

export const slugSchema = string()
  .transform(normalizeSlug)
  .defined()
  .matches(/^[a-z0-9-]*$/, 'Use only letters, numbers and hyphens.')
  .min(3, 'Use at least 3 characters.')
  .max(MAX_SLUG_LENGTH, `Use at most ${MAX_SLUG_LENGTH} characters.`);
