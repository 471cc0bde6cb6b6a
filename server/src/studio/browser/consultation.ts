import { findCheckedInput, getElement } from './dom';

type FieldName = 'name' | 'email';

/** Catches typing slips early. The server decides what a valid address is. */
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

const getInput = (name: FieldName) => getElement<HTMLInputElement>(`#${name}`);
const getValue = (name: FieldName) => getInput(name).value.trim();

function setCollapsed(isCollapsed: boolean) {
  getElement('#consultation-fields').hidden = isCollapsed;
  getElement('#consultation-summary').hidden = !isCollapsed;
}

function setFieldError(name: FieldName, message: string) {
  getElement(`#${name}-error`).textContent = message;
  getInput(name).setAttribute('aria-invalid', String(message !== ''));
}

export function showFieldError(name: FieldName, message: string): void {
  setCollapsed(false);
  setFieldError(name, message);
  getInput(name).focus();
}

/** Returns the consultation, or undefined after showing its errors and focusing the first. */
export function validateConsultation() {
  const name = getValue('name');
  const email = getValue('email');
  const isEmailValid = EMAIL_PATTERN.test(email);
  if (!isEmailValid) showFieldError('email', 'Enter an e-mail address like name@example.com.');
  if (!name) showFieldError('name', 'Enter your name.');
  if (!name || !isEmailValid) return undefined;
  return { name, email, styleId: findCheckedInput('styleId')?.value || undefined };
}

function showSummary() {
  const style = findCheckedInput('styleId')?.dataset;
  const details = [getElement('#eye-shape').textContent, style?.name];
  getElement('#consultation-name').textContent = getValue('name');
  getElement('#consultation-email').textContent = getValue('email');
  getElement('#consultation-details').textContent = details.filter(Boolean).join(' · ');
  getElement<HTMLImageElement>('#consultation-image').src = style?.imageUrl ?? '/assets/eye.jpg';
  setCollapsed(true);
}

/** Enter would otherwise submit the form before the visitor has seen the rest of it. */
function moveFocusOnEnter(input: HTMLInputElement, nextElement: HTMLElement) {
  input.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.isComposing) return;
    event.preventDefault();
    nextElement.focus();
  });
}

export function setUpConsultation(onComplete: () => void): void {
  for (const name of ['name', 'email'] as const) {
    getInput(name).addEventListener('input', () => setFieldError(name, ''));
  }
  moveFocusOnEnter(getInput('name'), getInput('email'));
  moveFocusOnEnter(getInput('email'), getElement('#photo-card'));
  getElement('#consultation-done').addEventListener('click', () => {
    if (!validateConsultation()) return;
    showSummary();
    onComplete();
  });
  getElement('#consultation-edit').addEventListener('click', () => {
    setCollapsed(false);
    getInput('name').focus();
  });
}
