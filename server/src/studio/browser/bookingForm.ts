import type { PublicBooking } from '../../types/api.generated';
import { setUpConsultation, showFieldError, validateConsultation } from './consultation';
import { findCheckedInput, getElement, showFormError } from './dom';
import { handleSubmission } from './formSubmission';
import { createPhotoAnalysis } from './photoAnalysis';
import { RequestError, sendJson } from './requests';
import { createTimePicker } from './timePicker';

export function setUpBookingForm(form: HTMLFormElement): void {
  const { apiUrl = '', bookingId } = form.dataset;
  const timePicker = createTimePicker();
  const photoAnalysis = createPhotoAnalysis(apiUrl);
  setUpConsultation(timePicker.focusTitle);

  form.addEventListener('change', async ({ target }) => {
    if (!(target instanceof HTMLInputElement) || target.name !== 'serviceId') return;
    const { summary = '', timesUrl = '' } = target.dataset;
    getElement('#summary-service').textContent = summary;
    showFormError('');
    await timePicker.changeTimesUrl(timesUrl);
  });

  handleSubmission(form, async () => {
    const consultation = validateConsultation();
    if (!consultation) return;
    await timePicker.submitStart(async (start) => {
      try {
        // The id is the same for every attempt, so a retry after a timeout cannot book twice.
        const { token } = await sendJson<PublicBooking>('POST', `${apiUrl}/bookings`, {
          ...consultation,
          id: bookingId,
          serviceId: findCheckedInput('serviceId')?.value,
          start,
          analysisToken: await photoAnalysis.waitForToken(),
        });
        location.replace(`/booking/${token}`);
      } catch (error) {
        if (!(error instanceof RequestError) || error.field !== 'email') throw error;
        showFieldError('email', error.message);
      }
    });
  });
}
