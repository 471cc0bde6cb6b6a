import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { mixed, object, string } from 'yup';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { LocalImage } from '../../services/device/DeviceServices';
import { savePhoto, saveRecord, updateRecord } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { SaveToRow } from '../shared/SaveToRow';
import { InspirationPhoto } from './InspirationPhoto';
import { useDeleteLibraryItem } from './useDeleteLibraryItem';

const MAX_NOTE_LENGTH = 2000;

const inspirationSchema = object({
  image: mixed<LocalImage>().nullable().defined(),
  note: string().trim().defined().max(MAX_NOTE_LENGTH, 'Use at most 2,000 characters.'),
  clientId: string().nullable().defined(),
});

export function InspirationScreen({ navigation, route }: ScreenProps<'Inspiration'>) {
  const dispatch = useAppDispatch();
  const { pickPhoto } = useDeviceServices();
  const deleteItem = useDeleteLibraryItem();
  const inspiration = useRecord('inspirations', route.params?.inspirationId);
  const savedPhoto = useRecord('photos', inspiration?.photoId);
  const { control, handleSubmit, formState, setError, setValue, watch } = useForm({
    resolver: yupResolver(inspirationSchema),
    defaultValues: {
      image: null,
      note: inspiration?.note ?? '',
      clientId: inspiration?.clientId ?? route.params?.clientId ?? null,
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const imageError = formState.errors.image?.message;

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  async function pickImage() {
    try {
      const image = await pickPhoto();
      if (image) setValue('image', image, { shouldDirty: true, shouldValidate: true });
    } catch {
      setError('image', { message: "Couldn't open that photo. Try another." });
    }
  }

  const saveInspiration = handleSubmit(async ({ image, note, clientId }) => {
    if (inspiration) {
      dispatch(updateRecord('inspirations', inspiration.id, { note, clientId }));
      // A photo left with its former client would be deleted with that client.
      dispatch(updateRecord('photos', inspiration.photoId, { clientId }));
    } else {
      if (!image) return setError('image', { message: 'Choose a photo first.' });
      const photo = await dispatch(savePhoto(image, clientId)).catch(() => null);
      if (!photo) return setError('image', { message: "Couldn't store the photo. Try again." });
      dispatch(saveRecord('inspirations', { photoId: photo.id, note, clientId }));
    }
    showToast('Inspiration saved');
    leaveScreen();
  });

  async function deleteInspiration() {
    if (inspiration && (await deleteItem({ collection: 'inspirations', record: inspiration }))) {
      leaveScreen();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={inspiration ? 'Inspiration' : 'Add inspiration'}
        actions={
          inspiration && (
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel="Delete inspiration"
              onPress={deleteInspiration}
            />
          )
        }
      />
      <ScreenScrollView>
        <InspirationPhoto savedPhoto={savedPhoto} pickedImage={watch('image')} onPick={pickImage} />
        {!!imageError && <InlineMessage message={imageError} />}
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What do you like about this set?"
          multiline
        />
        <Controller
          control={control}
          name="clientId"
          render={({ field }) => <SaveToRow clientId={field.value} onChange={field.onChange} />}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton
          label="Save inspiration"
          isLoading={formState.isSubmitting}
          onPress={saveInspiration}
        />
      </ScreenFooter>
    </Screen>
  );
}
