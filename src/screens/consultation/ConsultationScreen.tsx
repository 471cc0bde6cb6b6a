import { useLayoutEffect } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootStackParamList, ScreenProps } from '../../types/navigation';
import { CacheGate } from '../shared/CacheGate';
import { ConsultationMenu } from './ConsultationMenu';
import { ConsultationSteps } from './ConsultationSteps';
import { ConsultationSummary } from './ConsultationSummary';
import { type ConsultationSession, useConsultation } from './useConsultation';

interface ConsultationContentProps {
  params: RootStackParamList['Consultation'];
  onClose(): void;
}

function describeOutcome({ appointment, client }: ConsultationSession) {
  const savedText = `Everything is saved to ${client?.name ?? 'your library'}.`;
  if (appointment?.status === 'requested') return { title: 'Time held', message: savedText };
  if (!appointment) return { title: 'Consultation saved', message: savedText };
  // A studio booking was confirmed when the visitor made it.
  const email = appointment.source === 'app' && client?.email;
  const mailText = email ? ` A confirmation goes to ${email}.` : '';
  return { title: 'All booked', message: savedText + mailText };
}

function ConsultationContent({ params, onClose }: ConsultationContentProps) {
  const session = useConsultation(params);

  if (session.isDeleted) {
    return (
      <>
        <ScreenHeader backIcon="close" />
        <EmptyState icon="clipboard-off-outline" title="This consultation has been deleted" />
      </>
    );
  }
  if (session.progress.status === 'complete') {
    return (
      <>
        <ScreenHeader backIcon="close" />
        <ConsultationSummary session={session} {...describeOutcome(session)} />
        <ScreenFooter>
          <ActionButton label="Done" onPress={onClose} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <>
      <ScreenHeader
        title={session.client?.name ?? 'New consultation'}
        backIcon="close"
        actions={session.isStored && <ConsultationMenu session={session} />}
      />
      <ConsultationSteps session={session} />
    </>
  );
}

export function ConsultationScreen({ navigation, route }: ScreenProps<'Consultation'>) {
  // The full-screen back swipe of iOS would take over a drag of the lashes.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return (
    <Screen>
      <CacheGate>
        <ConsultationContent
          key={JSON.stringify(route.params)}
          params={route.params}
          onClose={navigation.goBack}
        />
      </CacheGate>
    </Screen>
  );
}
