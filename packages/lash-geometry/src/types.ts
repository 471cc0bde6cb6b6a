export type EyeSide = 'left' | 'right';
export type Curl = 'J' | 'B' | 'C' | 'CC' | 'D' | 'L';
export type Texture = 'classic' | 'hybrid' | 'volume' | 'wispy' | 'wet';
export type OverlayPreset = 'standard' | 'manga' | 'kim-k' | 'eyeliner' | 'fox' | 'mega-volume';
/** thumbnail draws fewer, wider fibres. */
export type LevelOfDetail = 'full' | 'thumbnail';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Points are in photo pixels, from the inner to the outer corner. side is the wearer's. */
export interface Eye {
  side: EyeSide;
  upperLidPoints: Point[];
  lowerLidPoints: Point[];
  irisCenter: Point;
  irisDiameterPixels: number;
}

export interface Zone {
  index: number;
  lengthMm: number;
  curl: Curl;
  thicknessMm: number;
}

export interface LashDesign {
  zones: Zone[];
  rightEyeZones: Zone[] | null;
  texture: Texture;
  method: 'extensions' | 'clusters';
  /** An OverlayPreset. Any other value draws the texture alone. */
  overlayAsset?: string;
}

/** Photo pixels and degrees about the lid's center. mirror swaps the inner and outer ends. */
export interface EyeTransform {
  x: number;
  y: number;
  scale: number;
  rotation: number;
  mirror: boolean;
}

export type EyeTransforms = Record<EyeSide, EyeTransform>;

/** Spans the bounding box of the shape that it fills. A linear gradient runs left to right. */
export interface Gradient {
  kind: 'linear' | 'diagonal' | 'radial';
  stops: { offset: number; color: string; opacity: number }[];
}

/** The attributes of one SVG path. */
export interface Shape {
  d: string;
  fill: string | Gradient;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
}

/** Shapes from back to front. transform is an SVG transform list; clipPath is path data. */
export interface ShapeGroup {
  shapes: Shape[];
  transform?: string;
  clipPath?: string;
}
