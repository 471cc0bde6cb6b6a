import { buildCurlProfilePath } from '@lashline/lash-geometry';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors, type ColorName } from '../../config/theme';
import type { Curl } from '../../types/api.generated';
import { OptionTiles } from './OptionTiles';
import { CURLS } from './zones';

interface CurlPickerProps {
  curl: Curl;
  onChange(curl: Curl): void;
}

function renderCurl(curl: Curl, color: ColorName) {
  return (
    <>
      <Svg width={24} height={24} viewBox="0 0 24 24">
        <Path
          d={buildCurlProfilePath(curl)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="small" font="semiBold" color={color}>
        {curl}
      </AppText>
    </>
  );
}

export function CurlPicker({ curl, onChange }: CurlPickerProps) {
  return (
    <OptionTiles
      label="Curl"
      values={CURLS}
      selectedValue={curl}
      onSelect={onChange}
      getAccessibilityLabel={(value) => `${value} curl`}
      renderContent={renderCurl}
    />
  );
}
