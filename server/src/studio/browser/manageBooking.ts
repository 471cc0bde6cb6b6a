import type { PublicBooking } from '../../types/api.generated';
import { getElement } from './dom';
import { handleSubmission } from './formSubmission';
import { sendJson, sendRequest } from './requests';
import { createTimePicker } from './timePicker';

export function setUpMoveForm(form: HTMLFormElement): void {
  const { apiUrl = '' } = form.dataset;
  const timePicker = createTimePicker();
  handleSubmission(form, () =>
    timePicker.submitStart(async (start) => {
      const { token } = await sendJson<PublicBooking>('PATCH', apiUrl, { start });
      location.replace(`/booking/${token}?moved`);
    }),
  );
}

export function setUpCancelForm(form: HTMLFormElement): void {
  const { apiUrl = '' } = form.dataset;
  const dialog = getElement<HTMLDialogElement>('#cancel-dialog');
  getElement('#cancel-button').addEventListener('click', () => dialog.showModal());
  getElement('#keep-button').addEventListener('click', () => dialog.close());
  handleSubmission(form, async () => {
    await sendRequest(apiUrl, { method: 'DELETE' });
    location.reload();
  });
}
