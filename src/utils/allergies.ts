import type { Client } from '../types/api.generated';

const NO_ALLERGIES_PATTERN =
  /^(none|none known|no|no (known )?allergies|nothing|nil|n\/?a|nka|-+)?\.?$/i;

/** False for an empty field, and for one that says only "None", "N/A" or the like. */
export function hasAllergies({ allergies }: Pick<Client, 'allergies'>): boolean {
  return !NO_ALLERGIES_PATTERN.test(allergies.trim());
}
