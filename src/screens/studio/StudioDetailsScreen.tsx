import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/ToastBanner';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStudio, useUser } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { OnlineSubmitFooter } from '../shared/OnlineSubmitFooter';
import { slugSchema, suggestSlug } from './slug';
import { SlugField } from './SlugField';
import { useSaveStudio } from './useSaveStudio';

const createTextSchema = (maxLength: number) =>
  string().trim().defined().max(maxLength, `Use at most ${maxLength} characters.`);

const detailsSchema = object({
  displayName: createTextSchema(80).required("Enter your studio's name."),
  slug: slugSchema,
  bio: createTextSchema(1000),
  location: createTextSchema(200),
  bookingPolicy: createTextSchema(2000),
});

export function StudioDetailsScreen() {
  const navigation = useNavigation();
  const studio = useStudio();
  const userName = useUser()?.displayName ?? '';
  const saveStudio = useSaveStudio();
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    mode: 'onChange',
    defaultValues: {
      displayName: studio?.displayName ?? userName,
      slug: studio?.slug ?? suggestSlug(userName),
      bio: studio?.bio ?? '',
      location: studio?.location ?? '',
      bookingPolicy: studio?.bookingPolicy ?? '',
    },
  });
  const { control, formState, setValue, clearErrors } = form;
  const { field: slugField } = useController({ control, name: 'slug' });
  const displayName = useWatch({ control, name: 'displayName' });
  // A new studio's link follows its name until the artist edits the link.
  const [isSlugSuggested, setIsSlugSuggested] = useState(!studio);
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  useEffect(() => {
    if (!isSlugSuggested) return;
    setValue('slug', suggestSlug(displayName));
    clearErrors('slug');
  }, [clearErrors, displayName, isSlugSuggested, setValue]);

  function changeSlug(text: string) {
    setIsSlugSuggested(false);
    slugField.onChange(text);
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (details) => {
    await saveStudio(details);
    showToast(studio ? 'Studio saved' : 'Your link is ready');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Studio details" />
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="displayName"
          label="Studio name"
          autoCapitalize="words"
        />
        <SlugField
          ref={slugField.ref}
          value={slugField.value}
          onChangeText={changeSlug}
          savedSlug={studio?.slug}
          error={formState.errors.slug?.message}
        />
        <FormTextField
          control={control}
          name="location"
          label="Location"
          placeholder="Area or address"
          hint="Anyone with your link can see this."
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="bio"
          label="Bio"
          placeholder="What makes your sets yours?"
          multiline
        />
        <FormTextField
          control={control}
          name="bookingPolicy"
          label="Booking policy"
          placeholder="Patch tests, deposits, cancellations…"
          hint="Shown before clients book, and in their confirmation."
          multiline
        />
      </ScreenScrollView>
      <OnlineSubmitFooter
        label={studio ? 'Save details' : 'Publish my page'}
        isSubmitting={isSubmitting}
        errorMessage={errorMessage}
        onSubmit={submit}
      />
    </Screen>
  );
}
