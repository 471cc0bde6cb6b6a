import type { Point, ZoneSector } from '@lashline/lash-geometry';
import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { colors, fonts } from '../../config/theme';

interface ZoneSectorsProps {
  sectors: readonly ZoneSector[];
  selectedIndex?: number;
}

interface ZoneLabelsProps {
  sectors: readonly ZoneSector[];
  lengthFontSizeMm: number;
  hasCurls: boolean;
}

/** Text is laid out enlarged and scaled back, because native text metrics round at tiny sizes. */
const TEXT_SCALE = 10;
const CURL_FONT_SIZE_MM = 2;
/** Distance from the middle of a capital to the baseline, in ems. */
const BASELINE_OFFSET = 0.36;

export function ZoneSectors({ sectors, selectedIndex }: ZoneSectorsProps) {
  const gradientId = useId();
  return (
    <G stroke={colors.onIllustration} strokeOpacity={0.5} strokeWidth={0.16} strokeLinejoin="round">
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accentEnd} />
        </LinearGradient>
      </Defs>
      {sectors.map(({ path }, index) => (
        <Path
          key={index}
          d={path}
          fill={index === selectedIndex ? `url(#${gradientId})` : colors.selected}
          fillOpacity={index === selectedIndex ? 1 : 0.42}
        />
      ))}
    </G>
  );
}

function getTextLayout(center: Point, fontSizeMm: number) {
  return {
    x: center.x * TEXT_SCALE,
    y: (center.y + fontSizeMm * BASELINE_OFFSET) * TEXT_SCALE,
    fontSize: fontSizeMm * TEXT_SCALE,
    textAnchor: 'middle' as const,
  };
}

export function ZoneLabels({ sectors, lengthFontSizeMm, hasCurls }: ZoneLabelsProps) {
  return sectors.map(({ zone, lengthLabelCenter, curlLabelCenter }, index) => (
    <G key={index} transform={`scale(${1 / TEXT_SCALE})`}>
      <Text
        {...getTextLayout(lengthLabelCenter, lengthFontSizeMm)}
        fontFamily={fonts.bold}
        fill={colors.onAccent}
      >
        {String(zone.lengthMm)}
      </Text>
      {hasCurls && (
        <Text
          {...getTextLayout(curlLabelCenter, CURL_FONT_SIZE_MM)}
          fontFamily={fonts.semiBold}
          fill={colors.onIllustration}
        >
          {zone.curl}
        </Text>
      )}
    </G>
  ));
}
