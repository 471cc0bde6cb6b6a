import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { useConfirm } from '../../components/ConfirmationAlert';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteRecord } from '../../store';
import type { ConsultationSession } from './useConsultation';

interface ConsultationMenuProps {
  session: ConsultationSession;
}

export function ConsultationMenu({ session }: ConsultationMenuProps) {
  const { progress, step, appointment, saveProgress } = session;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(false);

  async function finishEarly() {
    const isConfirmed =
      step === 'book' ||
      (await confirm({
        title: 'Finish here?',
        message: 'A look or a map is saved only when you tap Next on its step.',
        confirmLabel: 'Finish',
      }));
    if (isConfirmed) saveProgress({ status: 'complete' });
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      title: 'Delete this consultation?',
      message: 'The client keeps their photo, look, map and any booking.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(deleteRecord('consultations', progress.id));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel="More actions"
        onPress={() => setIsVisible(true)}
      />
      <ActionMenu
        isVisible={isVisible}
        title="Consultation"
        onClose={() => setIsVisible(false)}
        actions={[
          {
            label: 'Continue later',
            subtitle: 'It waits for you on Home',
            icon: 'clock-outline',
            onPress: navigation.goBack,
          },
          {
            label: appointment ? 'Finish now' : 'Finish without booking',
            icon: 'check',
            onPress: finishEarly,
          },
          {
            label: 'Delete consultation',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteDraft,
          },
        ]}
      />
    </>
  );
}
