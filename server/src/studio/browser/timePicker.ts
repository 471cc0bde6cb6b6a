import { findCheckedInput, getElement, showFormError } from './dom';
import { getErrorMessage, RequestError, sendRequest } from './requests';

/** Drives templates/pages/times.eta. The server renders it, so it alone converts time zones. */
export function createTimePicker() {
  const picker = getElement('#time-picker');
  let timesUrl = picker.dataset.timesUrl ?? '';
  let latestRequestId = 0;

  function updateSummary() {
    getElement('#summary-time').textContent =
      findCheckedInput('start')?.dataset.summary ?? 'No time picked';
  }

  function clearSelection() {
    const selectedInput = findCheckedInput('start');
    if (selectedInput) selectedInput.checked = false;
    updateSummary();
  }

  function showDay(date: string) {
    clearSelection();
    picker.querySelectorAll<HTMLElement>('[data-times-date]').forEach((times) => {
      times.hidden = times.dataset.timesDate !== date;
    });
  }

  /** Replaces the picker with the days around `date`. Only the latest request is applied. */
  async function loadTimes(date = findCheckedInput('date')?.value ?? '') {
    const requestId = ++latestRequestId;
    clearSelection();
    picker.setAttribute('aria-busy', 'true');
    try {
      const html = await (await sendRequest(`${timesUrl}?date=${date}`)).text();
      if (requestId === latestRequestId) picker.innerHTML = html;
    } catch (error) {
      showFormError(getErrorMessage(error));
    } finally {
      if (requestId === latestRequestId) picker.removeAttribute('aria-busy');
    }
  }

  function focusTitle() {
    getElement('#times-title').focus({ preventScroll: true });
    picker.scrollIntoView();
  }

  picker.addEventListener('change', ({ target }) => {
    showFormError('');
    if (target instanceof HTMLInputElement && target.name === 'date') showDay(target.value);
    updateSummary();
  });

  picker.addEventListener('click', async ({ target }) => {
    const button = target instanceof Element ? target.closest('button') : null;
    if (!button?.dataset.date) return;
    showFormError('');
    await loadTimes(button.dataset.date);
    const newButton = getElement<HTMLButtonElement>(`#${button.id}`);
    (newButton.disabled ? getElement('#times-title') : newButton).focus();
  });

  return {
    focusTitle,

    changeTimesUrl(url: string) {
      timesUrl = url;
      return loadTimes();
    },

    /** Calls `send` with the chosen start. After a conflict it shows the times that remain. */
    async submitStart(send: (start: string) => Promise<void>) {
      const start = findCheckedInput('start')?.value;
      if (!start) {
        focusTitle();
        throw new RequestError('Pick a time first.');
      }
      try {
        await send(start);
      } catch (error) {
        if (error instanceof RequestError && error.status === 409) {
          await loadTimes();
          focusTitle();
        }
        throw error;
      }
    },
  };
}
