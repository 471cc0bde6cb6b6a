import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { useIsArtist } from '../../hooks/useStore';
import { SaveToRow } from '../shared/SaveToRow';
import type { MapDetails } from './useMapEditor';

interface MapDetailsFormProps {
  defaultValues: MapDetails;
  onNameDirtyChange(isDirty: boolean): void;
  onSubmit(details: MapDetails): void;
}

const MAX_NAME_LENGTH = 80;

const mapDetailsSchema = object({
  name: string()
    .trim()
    .required('Give the map a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  clientId: string().nullable().defined(),
});

export function MapDetailsForm({
  defaultValues,
  onNameDirtyChange,
  onSubmit,
}: MapDetailsFormProps) {
  const isArtist = useIsArtist();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(mapDetailsSchema),
    defaultValues,
  });
  const isNameDirty = Boolean(formState.dirtyFields.name);
  useEffect(() => onNameDirtyChange(isNameDirty), [isNameDirty, onNameDirtyChange]);
  const submitDetails = handleSubmit((details) => onSubmit(details));

  return (
    <>
      <FormTextField control={control} name="name" label="Map name" selectTextOnFocus />
      {isArtist && (
        <Controller
          control={control}
          name="clientId"
          render={({ field }) => <SaveToRow clientId={field.value} onChange={field.onChange} />}
        />
      )}
      <ActionButton label="Save" isDisabled={formState.isSubmitting} onPress={submitDetails} />
    </>
  );
}
