import { createFieldError } from './HttpError';

/** One mailbox: no whitespace, and none of the characters that separate or quote addresses. */
const EMAIL_ADDRESS_PATTERN =
  /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/;

/** Text that is copied from a contact card or a chat can hold direction marks or zero-width spaces. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Format}/gu;

/** Returns the address trimmed and in lowercase, or throws 400 for the field `email`. */
export function parseEmailAddress(input: string): string {
  const address = input.replace(INVISIBLE_CHARACTER_PATTERN, '').trim().toLowerCase();
  if (!EMAIL_ADDRESS_PATTERN.test(address)) {
    throw createFieldError('email', 'Enter an e-mail address like name@example.com.');
  }
  return address;
}
