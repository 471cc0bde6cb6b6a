import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/ToastBanner';
import { useApi } from '../../hooks/useServices';
import { useAppDispatch, useUser } from '../../hooks/useStore';
import { updateAccount } from '../../services/api/accounts';
import { updateUser } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import type { Profile } from '../../utils/accountSchemas';
import { ProfileForm } from '../shared/ProfileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const api = useApi();
  const dispatch = useAppDispatch();
  const user = useUser();

  async function saveProfile(profile: Profile) {
    dispatch(updateUser(await updateAccount(api, profile)));
    showToast('Profile saved');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Name and role" />
      <ScreenScrollView>
        <ProfileForm
          defaultValues={{ displayName: user?.displayName, role: user?.role }}
          submitLabel="Save"
          onSubmit={saveProfile}
        />
      </ScreenScrollView>
    </Screen>
  );
}
