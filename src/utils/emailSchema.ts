import { string } from 'yup';

/** The rule of the server's parseEmailAddress, so that an edit made offline is not refused later. */
const EMAIL_ADDRESS_PATTERN =
  /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/;

/** A copied address can be "Name <address>" or a mailto: link, and hold invisible direction marks. */
function removePastedMarkup(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim();
}

/** Accepts an empty string. Add required() where the address is not optional. */
export const emailSchema = string()
  .defined()
  .transform(removePastedMarkup)
  .lowercase()
  .max(254, 'Use 254 characters or fewer.')
  .matches(EMAIL_ADDRESS_PATTERN, {
    message: 'Enter an e-mail address like name@example.com.',
    excludeEmptyString: true,
  });
