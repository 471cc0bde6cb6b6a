import { useState } from 'react';
import { LICENCES } from '../../assets/licences.generated';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <ScreenScrollView>
        <AppText color="textSecondary">
          Lashline is built with the open work below. Eye analysis uses Google&apos;s MediaPipe
          models, calibrated on the Face Research Lab London Set (DeBruine and Jones, CC BY 4.0).
        </AppText>
        <ListCard>
          {LICENCES.map((licence) => (
            <ListRow
              key={licence.name}
              title={licence.name}
              subtitle={licence.type}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      <BottomSheet
        isVisible={!!openLicence}
        title={openLicence?.name ?? ''}
        onClose={() => setOpenLicence(null)}
      >
        <AppText variant="small" color="textSecondary">
          {openLicence?.text}
        </AppText>
      </BottomSheet>
    </Screen>
  );
}
