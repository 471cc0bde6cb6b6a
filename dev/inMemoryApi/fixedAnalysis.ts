import { createDefaultEyes } from '@lashline/lash-geometry';
import type { LocalImage } from '../../src/services/device/DeviceServices';
import type { Analysis, Photo, StyleFit } from '../../src/types/api.generated';
import { createZones, FIXED_STYLES } from './fixedCatalogue';
import type { InMemoryState } from './state';

/** The analysis of a photo of this size fails. */
export const FLAGGED_PHOTO: LocalImage = { uri: 'file:///wall.jpg', width: 1, height: 1 };

export const FIXED_STYLE_FITS: StyleFit[] = FIXED_STYLES.map((style, index) => ({
  styleId: style.id,
  score: 0.9 - index / 10,
  isSuitable: style.suitableShapes.includes('almond'),
  reason: `The reason for ${style.name}.`,
  supportingReasons: [`A further reason for ${style.name}.`],
  zones: createZones(style.zones.map(({ lengthMm }) => lengthMm - 1)),
  fitNotes: [`How ${style.name} was fitted.`],
  warnings: [`A warning about ${style.name}.`],
}));

export const EMPTY_RESULT = {
  eyeShape: null,
  detectedEyeShape: null,
  features: [],
  recommendations: [],
  rankedStyleIds: [],
  eyes: [],
  measurements: null,
  shapeScores: null,
} satisfies Partial<Analysis>;

/** Stores a finished analysis of almond eyes for the photo. */
export function addFixedAnalysis(
  state: InMemoryState,
  photo: Photo,
  overrides: Partial<Analysis> = {},
): Analysis {
  return state.putRecord('analyses', {
    ...state.createRecordBase(),
    clientId: photo.clientId,
    photoId: photo.id,
    status: 'done',
    error: null,
    eyeShape: 'almond',
    detectedEyeShape: 'almond',
    features: ['Visible crease', 'Neutral tilt'],
    recommendations: FIXED_STYLE_FITS.slice(0, 3),
    rankedStyleIds: FIXED_STYLE_FITS.map(({ styleId }) => styleId),
    eyes: createDefaultEyes(photo),
    measurements: {
      eyeWidthMm: 26.2,
      eyeHeightMm: 9.7,
      apertureRatio: 0.37,
      canthalTiltDegrees: 2.4,
      spacingRatio: 1.36,
      browGapMm: 12.8,
      lidType: 'crease',
    },
    shapeScores: {
      almond: 0.8,
      round: 0.2,
      hooded: 0.1,
      monolid: 0,
      upturned: 0.2,
      downturned: 0.2,
      'deep-set': 0.1,
      'close-set': 0.2,
      'wide-set': 0.2,
    },
    answers: {},
    photoQualityWarnings: [],
    ...overrides,
  });
}
