import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/ToastBanner';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useApi } from '../../hooks/useServices';
import { useAppDispatch, useUser } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { updateAccount } from '../../services/api/accounts';
import { updateUser } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { type Profile, profileSchema } from '../../utils/accountSchemas';
import { ProfileFields } from '../auth/ProfileFields';
import { OnlineSubmitFooter } from '../shared/OnlineSubmitFooter';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const api = useApi();
  const dispatch = useAppDispatch();
  const user = useUser();
  const form = useForm<Profile>({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName: user?.displayName, role: user?.role },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const isLeavingArtistRole = user?.role === 'artist' && form.watch('role') === 'diy';

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (profile) => {
    dispatch(updateUser(await updateAccount(api, profile)));
    showToast('Profile saved');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Name and role" />
      <ScreenScrollView>
        <ProfileFields control={form.control} onSubmit={submit} />
        {isLeavingArtistRole && (
          <NoticeBanner message="Clients and Calendar are hidden, and your studio page stops taking bookings. Everything is kept for when you switch back." />
        )}
      </ScreenScrollView>
      <OnlineSubmitFooter
        label="Save"
        isSubmitting={isSubmitting}
        errorMessage={errorMessage}
        onSubmit={submit}
      />
    </Screen>
  );
}
