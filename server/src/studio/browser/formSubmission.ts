import { getElement, showFormError } from './dom';
import { getErrorMessage } from './requests';

/** Runs `submit` for the form, one call at a time, and shows the error that it throws. */
export function handleSubmission(form: HTMLFormElement, submit: () => Promise<void>): void {
  const button = getElement('#submit-button');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    // aria-disabled keeps the keyboard focus on the button, which `disabled` would drop.
    if (button.hasAttribute('aria-disabled')) return;
    button.setAttribute('aria-disabled', 'true');
    showFormError('');
    try {
      await submit();
    } catch (error) {
      showFormError(getErrorMessage(error));
    } finally {
      button.removeAttribute('aria-disabled');
    }
  });
}
