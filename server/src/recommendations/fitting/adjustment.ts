import type { ConsultationAnswers, Zone } from '../../types/api.generated';
import type { EyeTraits } from '../traits';

export interface Wearer {
  traits: EyeTraits;
  answers: ConsultationAnswers;
}

/** One change that an artist makes to a standard map for a particular wearer. */
export interface Adjustment {
  appliesTo(wearer: Wearer): boolean;
  adjustZone(zone: Zone, zones: Zone[]): Partial<Zone>;
  /** Shown to the user when the adjustment changed the map. */
  note: string;
}
