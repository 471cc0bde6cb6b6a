import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FeatureTag } from '../../../components/FeatureTag';
import { Icon, type IconName } from '../../../components/Icon';
import { ZoneDiagram } from '../../../components/lashes/ZoneDiagram';
import { type ColorName, radii, spacing } from '../../../config/theme';
import { describeSetType, formatThickness } from '../../../utils/lashDesign';
import { INTENSITY_LABELS, TEXTURE_LABELS } from '../../../utils/lashLabels';
import { getZoneAt } from '../../maps/zones';
import type { StyleOption } from './styleOption';

interface StyleDetailsProps {
  option: StyleOption;
}

interface NoteListProps {
  title: string;
  icon: IconName;
  color: ColorName;
  notes?: string[];
}

function NoteList({ title, icon, color, notes = [] }: NoteListProps) {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="small" color="textSecondary" style={styles.noteText}>
            {note}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A style's map as fitted to the person, with the rest of the consultation notes. */
export function StyleDetails({ option: { style, fit, source } }: StyleDetailsProps) {
  const { design } = source;
  // Cluster trays are not labelled with a diameter.
  const materials =
    design.method === 'clusters'
      ? [describeSetType(design)]
      : [
          TEXTURE_LABELS[design.texture],
          `${formatThickness(getZoneAt(design.zones, 0).thicknessMm)} mm thick`,
        ];
  const tags = [INTENSITY_LABELS[style.intensity], ...materials];

  return (
    <View style={styles.details}>
      <ZoneDiagram design={design} style={styles.diagram} />
      <Card>
        <AppText>{style.description}</AppText>
        <View style={styles.tags}>
          {tags.map((tag) => (
            <FeatureTag key={tag} label={tag} />
          ))}
        </View>
        <NoteList
          title="Also in its favour"
          icon="check-circle-outline"
          color="success"
          notes={fit?.supportingReasons}
        />
        <NoteList title="How we fitted it" icon="ruler" color="accent" notes={fit?.fitNotes} />
        <NoteList title="Take care" icon="alert-outline" color="warning" notes={fit?.warnings} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  diagram: { aspectRatio: 1.5, borderRadius: radii.hero },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  notes: { gap: spacing.sm, marginTop: spacing.xs },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteText: { flex: 1 },
});
