import { useState, type Dispatch } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { useConfirm } from '../../components/ConfirmationAlert';
import { EYE_SHAPE_LABELS } from '../../utils/lashLabels';
import type { MapDraft, MapDraftAction, Template } from './mapDraft';
import { TemplateSheet } from './TemplateSheet';
import { useMatchingTemplates } from './useMatchingTemplates';

interface TemplatePickerProps {
  draft: MapDraft;
  updateDraft: Dispatch<MapDraftAction>;
}

/** The templates for the draft's eye shape and method, as chips and as a sheet of pictures. */
export function TemplatePicker({ draft, updateDraft }: TemplatePickerProps) {
  const confirm = useConfirm();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const templates = useMatchingTemplates(draft.eyeShape, draft.design.method);

  async function applyTemplate(template: Template) {
    const isConfirmed =
      !draft.hasCustomZones ||
      (await confirm({
        title: `Start from ${template.name}?`,
        message: 'It replaces the lengths and curls on this map.',
        confirmLabel: 'Replace',
      }));
    if (!isConfirmed) return;
    updateDraft({ type: 'applyTemplate', template });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ChipRow>
        <ChoiceChip
          icon="tune-variant"
          label={`${EYE_SHAPE_LABELS[draft.eyeShape]} templates`}
          onPress={() => setIsSheetVisible(true)}
        />
        {templates.map((template) => (
          <ChoiceChip
            key={template.id}
            label={template.name}
            accessibilityLabel={`${template.name} template`}
            isSelected={template.id === draft.template?.id}
            onPress={() => applyTemplate(template)}
          />
        ))}
      </ChipRow>
      <TemplateSheet
        isVisible={isSheetVisible}
        draft={draft}
        templates={templates}
        updateDraft={updateDraft}
        onSelect={applyTemplate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
