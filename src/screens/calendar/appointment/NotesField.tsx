import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../config/theme';
import { useIsOnline } from '../../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { Appointment } from '../../../types/api.generated';
import { MAX_NOTES_LENGTH } from '../../../utils/appointments';
import { useAppointmentRequests } from '../useAppointmentRequests';

interface NotesFieldProps {
  appointment: Appointment;
}

export function NotesField({ appointment }: NotesFieldProps) {
  const { isPending, changeAppointment } = useAppointmentRequests(appointment.id);
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<string>();
  const notes = draft ?? appointment.notes;
  const isChanged = notes !== appointment.notes;
  useUnsavedChangesGuard(isChanged);
  // Once the draft is stored, later changes from another phone show again.
  if (draft === appointment.notes) setDraft(undefined);

  return (
    <View style={styles.field}>
      <TextField
        label="Notes"
        placeholder="Adhesive, humidity, what to change next time"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={setDraft}
      />
      {isChanged && (
        <ActionButton
          label="Save notes"
          variant="light"
          isCompact
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => changeAppointment({ notes }, 'Notes saved')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
