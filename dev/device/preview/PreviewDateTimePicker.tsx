import type { CSSProperties } from 'react';
import { colors, fonts, radii } from '../../../src/config/theme';
import type { DateTimePickerProps } from '../../../src/services/device/DeviceServices';

/** The browser's own date or time input. Playwright sets it with `fill`. */
export function PreviewDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      type={mode}
      value={value}
      aria-label={accessibilityLabel}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  colorScheme: 'dark',
  height: 44,
  padding: '0 8px',
  boxSizing: 'border-box',
  border: 0,
  borderRadius: radii.thumbnail,
  background: colors.surfaceRaised,
  font: `14px ${fonts.semiBold}`,
};
