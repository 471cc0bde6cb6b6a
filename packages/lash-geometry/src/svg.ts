import { buildLashes, type LashOptions } from './lashes/buildLashes';
import { expandToAspectRatio } from './math';
import { formatViewBox } from './paths';
import type { Gradient, Rect, Shape, ShapeGroup, Size } from './types';
import { buildVectorEye, type VectorEyeOptions } from './vectorEye/buildVectorEye';
import { SKIN_GRADIENT } from './vectorEye/palette';

type Attributes = Record<string, string | number | undefined>;

/** Values are numbers, path data and this package's constants, so none needs escaping. */
function serializeElement(name: string, attributes: Attributes, content = ''): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

function serializeGradient({ kind, stops }: Gradient, id: string): string {
  const content = stops
    .map(({ offset, color, opacity }) =>
      serializeElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
    )
    .join('');
  return kind === 'radial'
    ? serializeElement('radialGradient', { id }, content)
    : serializeElement('linearGradient', { id, x2: 1, y2: kind === 'diagonal' ? 1 : 0 }, content);
}

function serializeShape(shape: Shape, id: string): string {
  const { fill } = shape;
  const path = serializeElement('path', {
    d: shape.d,
    fill: typeof fill === 'string' ? fill : `url(#${id})`,
    'fill-opacity': shape.fillOpacity,
    stroke: shape.stroke,
    'stroke-opacity': shape.strokeOpacity,
    'stroke-width': shape.strokeWidth,
  });
  return typeof fill === 'string' ? path : serializeGradient(fill, id) + path;
}

function serializeGroup({ shapes, transform, clipPath }: ShapeGroup, groupIndex: number): string {
  const id = `group${groupIndex}`;
  const clip =
    clipPath && serializeElement('clipPath', { id }, serializeElement('path', { d: clipPath }));
  const paths = shapes.map((shape, index) => serializeShape(shape, `${id}-${index}`)).join('');
  const attributes = { transform, 'clip-path': clip && `url(#${id})`, 'stroke-linejoin': 'round' };
  return (clip ?? '') + serializeElement('g', attributes, paths);
}

function serializeDocument(groups: ShapeGroup[], viewBox: Rect, { width, height }: Size): string {
  return serializeElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: formatViewBox(viewBox) },
    groups.map(serializeGroup).join(''),
  );
}

/** Returns an SVG document of the vector eye, centred on its background. */
export function renderEyeSvg(options: VectorEyeOptions & Size): string {
  const { groups, bounds } = buildVectorEye(options);
  const viewBox = expandToAspectRatio(bounds, options.width / options.height);
  const { x, y, width, height } = viewBox;
  const background = { d: `M${x} ${y}h${width}v${height}h${-width}z`, fill: SKIN_GRADIENT };
  return serializeDocument([{ shapes: [background] }, ...groups], viewBox, options);
}

/** Returns a transparent SVG document of the lashes within crop, to lay over that part of the photo. */
export function renderLashesSvg({
  crop,
  width,
  height,
  ...options
}: LashOptions & Size & { crop: Rect }): string {
  return serializeDocument(buildLashes(options), crop, { width, height });
}
