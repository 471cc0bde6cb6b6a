import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAvailabilityInput, useSaveAvailability } from '../../hooks/useSaveAvailability';
import { useApi } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { listAvailabilityConflicts } from '../../services/api/booking';
import type { Appointment } from '../../types/api.generated';
import { getToday } from '../../utils/dateTime';
import { OnlineSubmitFooter } from '../shared/OnlineSubmitFooter';
import { type AvailabilityValues, createAvailabilityValues } from './availabilityValues';
import { BookingRulesSection } from './BookingRulesSection';
import { ConflictsSheet } from './ConflictsSheet';
import { TimeOffSection } from './TimeOffSection';
import { WeeklyHoursSection } from './WeeklyHoursSection';

interface AvailabilityFormProps {
  onDone(): void;
}

export function AvailabilityForm({ onDone }: AvailabilityFormProps) {
  const api = useApi();
  const storedInput = useAvailabilityInput();
  const saveAvailability = useSaveAvailability();
  const form = useForm({ defaultValues: createAvailabilityValues(storedInput) });
  const { control, formState, watch } = form;
  const weekly = useController({ control, name: 'weekly' }).field;
  const timeOff = useController({ control, name: 'timeOff' }).field;
  const timeZone = watch('timezone');
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const [conflicts, setConflicts] = useState<Appointment[]>([]);
  const [isConflictSheetVisible, setIsConflictSheetVisible] = useState(false);

  async function saveValues(values: AvailabilityValues) {
    setIsConflictSheetVisible(false);
    await saveAvailability(values);
    allowLeaving();
    onDone();
  }

  async function saveUnlessConflicting(values: AvailabilityValues) {
    const appointments = await listAvailabilityConflicts(api, { ...storedInput, ...values });
    if (appointments.length === 0) return saveValues(values);
    setConflicts(appointments);
    setIsConflictSheetVisible(true);
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, saveUnlessConflicting);
  const { submit: submitAnyway } = useFormSubmit(form, saveValues);
  const fieldError = Object.values(formState.errors)[0]?.message;

  return (
    <>
      <ScreenScrollView>
        {storedInput.weekly.length === 0 && (
          <NoticeBanner message="These hours are a suggestion. Change any day, then save to open your calendar." />
        )}
        <WeeklyHoursSection weekly={weekly.value} onChange={weekly.onChange} />
        <TimeOffSection
          timeOff={timeOff.value}
          today={getToday(timeZone)}
          onChange={timeOff.onChange}
        />
        <BookingRulesSection control={control} />
      </ScreenScrollView>
      <OnlineSubmitFooter
        label="Save availability"
        isSubmitting={isSubmitting}
        errorMessage={errorMessage ?? fieldError}
        onSubmit={submit}
      />
      <ConflictsSheet
        isVisible={isConflictSheetVisible}
        conflicts={conflicts}
        timeZone={timeZone}
        onSaveAnyway={submitAnyway}
        onClose={() => setIsConflictSheetVisible(false)}
      />
    </>
  );
}
