export const NAME_INPUT_PROPS = {
  label: 'Your name',
  autoCapitalize: 'words',
  autoComplete: 'name',
} as const;

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

/** For a field whose return key moves to the next field and keeps the keyboard open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
