import { useNavigation } from '@react-navigation/native';
import { NoticeBanner } from '../../components/NoticeBanner';

interface MissingEmailNoticeProps {
  clientId: string;
}

export function MissingEmailNotice({ clientId }: MissingEmailNoticeProps) {
  const navigation = useNavigation();
  return (
    <NoticeBanner
      icon="email-off-outline"
      message="No e-mail address, so they get no confirmation or reminder."
      action={{ label: 'Add one', onPress: () => navigation.navigate('ClientForm', { clientId }) }}
    />
  );
}
