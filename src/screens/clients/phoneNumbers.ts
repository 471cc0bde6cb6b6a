const MIN_DIGIT_COUNT = 5;
/** The code points of zero in the Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const REMARK_PATTERN = /\([^)]*\p{L}[^)]*\)/gu;
const SEPARATOR_PATTERN = /[\p{L},;#]/u;
/** A slash after 8 digits starts a second number. An earlier one ends an area code. */
const SECOND_NUMBER_PATTERN = /^((?:\D*\d){8}[^/]*)\/.*/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns every digit of text, in ASCII. */
export function getDigits(text: string): string {
  return text.replace(/[^ -~]/g, convertToAsciiDigit).replace(/\D/g, '');
}

/**
 * Returns the digits and the leading + of the first number in phone, or '' without one. Remarks,
 * an extension and the "(0)" of an international number are left out.
 */
export function getDialString(phone: string): string {
  const number = phone
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .replace(REMARK_PATTERN, '')
    .replace(SECOND_NUMBER_PATTERN, '$1')
    .split(SEPARATOR_PATTERN)
    .find((part) => getDigits(part).length >= MIN_DIGIT_COUNT);
  if (!number) return '';
  const isInternational = /^\D*[+＋]/.test(number);
  return isInternational ? `+${getDigits(number.replace('(0)', ''))}` : getDigits(number);
}
