import type {
  Eye,
  EyeMeasurements,
  EyeShape,
  EyeSide,
  PhotoQualityWarning,
  ShapeScores,
} from './api.generated';

export interface EyeAnalysis {
  eyes: Eye[];
  measurements: EyeMeasurements;
  shapeScores: ShapeScores;
  detectedEyeShape: EyeShape;
  photoQualityWarnings: PhotoQualityWarning[];
}

export interface EyeAnalyzer {
  /** Resolves to null when the photo has no open eye. eyeSide applies to a one-eye close-up. */
  analyzePhoto(filePath: string, eyeSide?: EyeSide): Promise<EyeAnalysis | null>;
  close(): Promise<void>;
}
