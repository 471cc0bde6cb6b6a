import type { Gradient, Shape, ShapeGroup } from '@lashline/lash-geometry';
import { memo, useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

interface ShapeGroupsProps {
  groups: readonly ShapeGroup[];
}

function GradientDefinition({ id, gradient }: { id: string; gradient: Gradient }) {
  const stops = gradient.stops.map(({ offset, color, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <Defs>
      {gradient.kind === 'radial' ? (
        <RadialGradient id={id}>{stops}</RadialGradient>
      ) : (
        <LinearGradient id={id} x2="100%" y2={gradient.kind === 'diagonal' ? '100%' : '0%'}>
          {stops}
        </LinearGradient>
      )}
    </Defs>
  );
}

function ShapePath({ shape }: { shape: Shape }) {
  const gradientId = useId();
  const { fill, ...attributes } = shape;
  if (typeof fill === 'string') return <Path {...attributes} fill={fill} />;
  return (
    <>
      <GradientDefinition id={gradientId} gradient={fill} />
      <Path {...attributes} fill={`url(#${gradientId})`} />
    </>
  );
}

/** The vector eye's shapes are cached, so only its lashes render again when a design changes. */
const MemoizedShapePath = memo(ShapePath);

function Group({ shapes, transform, clipPath }: ShapeGroup) {
  const clipId = useId();
  return (
    <>
      {clipPath && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clipPath} />
          </ClipPath>
        </Defs>
      )}
      <G transform={transform} clipPath={clipPath && `url(#${clipId})`} strokeLinejoin="round">
        {shapes.map((shape, index) => (
          <MemoizedShapePath key={index} shape={shape} />
        ))}
      </G>
    </>
  );
}

/** Draws lash-geometry's shapes inside an Svg. */
export function ShapeGroups({ groups }: ShapeGroupsProps) {
  return groups.map((group, index) => <Group key={index} {...group} />);
}
