import { setUpBookingForm } from './bookingForm';
import { setUpCancelForm, setUpMoveForm } from './manageBooking';

const SETUP_FUNCTIONS_BY_FORM_ID: Record<string, (form: HTMLFormElement) => void> = {
  'booking-form': setUpBookingForm,
  'move-form': setUpMoveForm,
  'cancel-form': setUpCancelForm,
};

for (const form of document.forms) SETUP_FUNCTIONS_BY_FORM_ID[form.id]?.(form);
