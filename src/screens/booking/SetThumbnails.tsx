import { StyleSheet } from 'react-native';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { radii } from '../../config/theme';
import type { LashMap, Look } from '../../types/api.generated';
import { MediaImage } from '../shared/MediaImage';

export function LookThumbnail({ look }: { look: Look }) {
  return <MediaImage mediaId={look.renderMediaId} style={styles.thumbnail} />;
}

export function MapThumbnail({ map }: { map: LashMap }) {
  return <ZoneDiagram design={map} variant="compact" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 44, borderRadius: radii.field, overflow: 'hidden' },
});
