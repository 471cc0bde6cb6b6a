// The brand mark: a closed lid with a cat-eye set, drawn in a 100 x 100 box.

interface Point {
  x: number;
  y: number;
}

const INNER_CORNER = { x: 1, y: 33 };
const LID_CONTROL = { x: 41, y: 73 };
const OUTER_CORNER = { x: 85, y: 24 };
const LID_THICKNESS = 13;
const LASH_HALF_WIDTH = 1.7;
const LASH_ROOT_DEPTH = 1.2;
const LASH_CURL = 0.24;

/** position runs from 0 at the inner corner to 1; angle is in degrees from straight down. */
const LASHES = [
  { position: 0.14, length: 10, angle: -30 },
  { position: 0.22, length: 14, angle: -22 },
  { position: 0.3, length: 18, angle: -13 },
  { position: 0.38, length: 21, angle: -4 },
  { position: 0.46, length: 24, angle: 6 },
  { position: 0.53, length: 27, angle: 15 },
  { position: 0.6, length: 29, angle: 24 },
  { position: 0.665, length: 31, angle: 34 },
  { position: 0.73, length: 31, angle: 44 },
  { position: 0.79, length: 30, angle: 55 },
  { position: 0.85, length: 27, angle: 67 },
  { position: 0.9, length: 22, angle: 81 },
];

const formatPoint = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

function getLidPoint(position: number): Point {
  const interpolate = (axis: keyof Point) =>
    (1 - position) ** 2 * INNER_CORNER[axis] +
    2 * position * (1 - position) * LID_CONTROL[axis] +
    position ** 2 * OUTER_CORNER[axis];
  return { x: interpolate('x'), y: interpolate('y') - LASH_ROOT_DEPTH };
}

function drawLash({ position, length, angle }: (typeof LASHES)[number]): string {
  const bend = length * LASH_CURL * Math.tanh(angle / 25);
  const side = (offset: number) => formatPoint({ x: offset - bend, y: length * 0.6 });
  const outline = `M${-LASH_HALF_WIDTH} 0Q${side(-LASH_HALF_WIDTH * 0.7)} 0 ${length}Q${side(LASH_HALF_WIDTH * 0.7)} ${LASH_HALF_WIDTH} 0Z`;
  return `<path d="${outline}" transform="translate(${formatPoint(getLidPoint(position))}) rotate(${-angle})"/>`;
}

/** Returns SVG paths without a fill. */
export function drawMark(): string {
  const upperControl = { x: LID_CONTROL.x, y: LID_CONTROL.y - LID_THICKNESS };
  const [inner, lower, outer, upper] = [INNER_CORNER, LID_CONTROL, OUTER_CORNER, upperControl].map(
    formatPoint,
  );
  return `<path d="M${inner}Q${lower} ${outer}Q${upper} ${inner}Z"/>${LASHES.map(drawLash).join('')}`;
}
