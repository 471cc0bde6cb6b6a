import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { InlineMessage } from '../../components/InlineMessage';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsArtist, useRecord } from '../../hooks/useStore';
import type { Look } from '../../types/api.generated';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { lookDetailsSchema, SAVE_FAILURE_MESSAGE, type LookDetails } from './lookDetails';

interface SaveLookFormProps {
  defaultDetails: LookDetails;
  /** The look that may be replaced. */
  savedLook: Look | undefined;
  /** Makes a new look the primary choice, where savedLook could be replaced instead. */
  isNewLookPreferred: boolean;
  onNameDirtyChange(isDirty: boolean): void;
  onSave(details: LookDetails & { id?: string }): Promise<void>;
}

export function SaveLookForm({
  defaultDetails,
  savedLook,
  isNewLookPreferred,
  onNameDirtyChange,
  onSave,
}: SaveLookFormProps) {
  const isArtist = useIsArtist();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control, watch, setValue, setError, handleSubmit, formState } = useForm({
    resolver: yupResolver(lookDetailsSchema),
    defaultValues: defaultDetails,
  });
  const client = useRecord('clients', watch('clientId'));
  const isNameDirty = Boolean(formState.dirtyFields.name);
  useEffect(() => onNameDirtyChange(isNameDirty), [isNameDirty, onNameDirtyChange]);

  const createAction = (label: string, id?: string) => ({
    label,
    onPress: handleSubmit((details) =>
      onSave({ ...details, clientId: client?.id ?? null, id }).catch(() =>
        setError('root', { message: SAVE_FAILURE_MESSAGE }),
      ),
    ),
  });
  const createLookAction = createAction(savedLook ? 'Save as a new look' : 'Save');
  const replaceLookAction =
    savedLook &&
    createAction(isNewLookPreferred ? 'Replace the saved look' : 'Save changes', savedLook.id);
  const [primaryAction, secondaryAction] =
    replaceLookAction && !isNewLookPreferred
      ? [replaceLookAction, createLookAction]
      : [createLookAction, replaceLookAction];

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <ListCard>
        {isArtist && (
          <ListRow
            icon="account-outline"
            title="Save to"
            value={client?.name ?? 'Mine'}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        <SwitchRow
          icon="star-outline"
          title="Favourite"
          value={watch('favourite')}
          onValueChange={(value) => setValue('favourite', value)}
        />
      </ListCard>
      {formState.errors.root?.message && <InlineMessage message={formState.errors.root.message} />}
      <ActionButton {...primaryAction} isLoading={formState.isSubmitting} />
      {secondaryAction && (
        <ActionButton
          {...secondaryAction}
          variant="secondary"
          isDisabled={formState.isSubmitting}
        />
      )}
      <ClientPickerSheet
        isVisible={isPickerVisible}
        title="Save to"
        selectedClientId={client?.id ?? null}
        onSelect={(clientId) => setValue('clientId', clientId)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
