/** Returns the first match of `selector`. The templates guarantee that there is one. */
export function getElement<Match extends HTMLElement = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Match {
  const element = parent.querySelector<Match>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
}

export function findCheckedInput(name: string): HTMLInputElement | null {
  return document.querySelector(`input[name="${name}"]:checked`);
}

/** Shows a message above the submit button. An empty message hides it. */
export function showFormError(message: string): void {
  getElement('#form-error').textContent = message;
}
