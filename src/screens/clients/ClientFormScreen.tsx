import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { saveRecord } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { createId } from '../../utils/createId';
import { clientSchema, convertToClientFields, convertToFormValues } from './clientSchema';
import { DuplicateNotice } from './DuplicateNotice';
import { PatchTestField } from './PatchTestField';

export function ClientFormScreen({ navigation, route }: ScreenProps<'ClientForm'>) {
  const dispatch = useAppDispatch();
  const isNew = !route.params?.clientId;
  const [clientId] = useState(() => route.params?.clientId ?? createId());
  const client = useRecord('clients', clientId);

  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(clientSchema),
    defaultValues: convertToFormValues(client),
    // The fields that the user has not changed follow edits from another device.
    values: client && convertToFormValues(client),
    resetOptions: { keepDirtyValues: true },
  });
  const { field: patchTestField } = useController({ control, name: 'patchTestDate' });
  const { allowLeaving } = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);

  const saveClient = handleSubmit((values) => {
    dispatch(saveRecord('clients', { ...convertToClientFields(values), id: clientId }));
    allowLeaving();
    if (isNew) navigation.replace('ClientDetail', { clientId });
    else navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title={isNew ? 'New client' : 'Edit client'} />
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={isNew}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          placeholder="Optional"
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          placeholder="Optional"
          hint="Booking confirmations and reminders go here."
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('allergies')}
        />
        <DuplicateNotice
          control={control}
          clientId={clientId}
          onOpenClient={(id) => navigation.push('ClientDetail', { clientId: id })}
        />
        <FormTextField
          control={control}
          name="allergies"
          label="Allergies and sensitivities"
          placeholder="Glue, latex, tape…"
          multiline
          isCompact
        />
        <PatchTestField value={patchTestField.value} onChange={patchTestField.onChange} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Preferences, retention, aftercare…"
          multiline
        />
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton label="Save client" onPress={saveClient} />
      </ScreenFooter>
    </Screen>
  );
}
