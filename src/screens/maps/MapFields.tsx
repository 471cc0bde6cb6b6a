import { getEyeZones } from '@lashline/lash-geometry';
import { useDeferredValue, useState, type Dispatch } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { radii, spacing } from '../../config/theme';
import type { EyeSide } from '../../types/api.generated';
import { ClusterGuide } from './ClusterGuide';
import { ClusterPieces } from './ClusterPieces';
import { EyeSideControl } from './EyeSideControl';
import type { MapDraft, MapDraftAction } from './mapDraft';
import { MapTotals } from './MapTotals';
import { SetOptions } from './SetOptions';
import { TemplatePicker } from './TemplatePicker';
import { ZoneControls } from './ZoneControls';

interface MapFieldsProps {
  draft: MapDraft;
  updateDraft: Dispatch<MapDraftAction>;
}

const DIAGRAM_WINDOW_FRACTION = 0.29;

export function MapFields({ draft, updateDraft }: MapFieldsProps) {
  const { design } = draft;
  const diagramHeight = useWindowDimensions().height * DIAGRAM_WINDOW_FRACTION;
  const [selectedSide, setSelectedSide] = useState<EyeSide>('left');
  const [selectedPosition, setSelectedPosition] = useState(0);
  const side = design.rightEyeZones ? selectedSide : 'left';
  const zones = getEyeZones(design, side);
  const position = Math.min(selectedPosition, zones.length - 1);
  // The steppers respond first; the lashes are redrawn in a lower-priority render.
  const drawnDesign = useDeferredValue(design);

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <TemplatePicker draft={draft} updateDraft={updateDraft} />
      {design.rightEyeZones && <EyeSideControl side={side} onChange={setSelectedSide} />}
      <ZoneDiagram
        design={drawnDesign}
        side={side}
        selectedIndex={position}
        onSelectZone={setSelectedPosition}
        style={[styles.diagram, { height: diagramHeight }]}
      />
      <MapTotals zones={zones} method={design.method} />
      <ZoneControls
        zones={zones}
        method={design.method}
        side={side}
        position={position}
        onSelectPosition={setSelectedPosition}
        onEditZone={(changes) => updateDraft({ type: 'editZone', side, position, changes })}
        onEditAllZones={(changes) => updateDraft({ type: 'editZone', side, changes })}
      />
      <SetOptions design={design} updateDraft={updateDraft} />
      {design.method === 'clusters' && (
        <>
          <ClusterPieces design={design} />
          <ClusterGuide />
        </>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  diagram: { borderRadius: radii.hero },
});
