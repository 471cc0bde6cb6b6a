import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { spacing } from '../../config/theme';
import { ClientAppointments } from '../clients/ClientAppointments';
import { LookComparison } from '../clients/LookComparison';
import { OverviewTiles } from '../clients/OverviewTiles';
import type { ConsultationSession } from './useConsultation';

interface ConsultationSummaryProps {
  session: ConsultationSession;
  title: string;
  message: string;
}

export function ConsultationSummary({ session, title, message }: ConsultationSummaryProps) {
  const { appointment, look, map, analysis } = session;
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {appointment && <ClientAppointments appointments={[appointment]} />}
      {look && <LookComparison look={look} />}
      <OverviewTiles map={map} analysis={analysis} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  texts: { gap: spacing.xs, paddingBottom: spacing.sm },
});
