import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { number, object, string } from 'yup';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { useConfirm } from '../../components/ConfirmationAlert';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { NumberStepper } from '../../components/NumberStepper';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/ToastBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { putService } from '../../services/api/studio';
import { createUpdatedAt } from '../../services/sync/collections';
import { deleteOnline, writeOnline } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { createId } from '../../utils/createId';
import { formatDuration } from '../../utils/dateTime';
import { OnlineSubmitFooter } from '../shared/OnlineSubmitFooter';

const DURATION_LIMITS = { min: 5, max: 600, step: 15 };
const DEFAULT_DURATION_MIN = 90;

const COMMON_SERVICES = [
  { name: 'Classic full set', durationMin: 90 },
  { name: 'Hybrid full set', durationMin: 105 },
  { name: 'Volume full set', durationMin: 120 },
  { name: 'Infill', durationMin: 60 },
  { name: 'Removal', durationMin: 30 },
  { name: 'Patch test', durationMin: 15 },
];

const serviceSchema = object({
  name: string().trim().required('Enter a name.').max(80, 'Use at most 80 characters.'),
  durationMin: number().required(),
  priceText: string().trim().defined().max(40, 'Use at most 40 characters.'),
});

export function ServiceFormScreen({ navigation, route }: ScreenProps<'ServiceForm'>) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const deletion = useAsyncAction();
  const isNew = !route.params?.serviceId;
  // The id is fixed, so saving again after a timeout cannot add a second service.
  const [serviceId] = useState(() => route.params?.serviceId ?? createId());
  const service = useRecord('services', serviceId);
  const form = useForm({
    resolver: yupResolver(serviceSchema),
    defaultValues: {
      name: service?.name ?? '',
      durationMin: service?.durationMin ?? DEFAULT_DURATION_MIN,
      priceText: service?.priceText ?? '',
    },
  });
  const { control, setValue, watch, formState } = form;
  const { field: durationField } = useController({ control, name: 'durationMin' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function finishEditing(successMessage: string) {
    showToast(successMessage);
    allowLeaving();
    navigation.goBack();
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (fields) => {
    const input = { ...fields, updatedAt: createUpdatedAt(service?.updatedAt) };
    await dispatch(writeOnline('services', (api) => putService(api, serviceId, input)));
    finishEditing('Service saved');
  });

  async function deleteService() {
    const isConfirmed = await confirm({
      title: 'Delete this service?',
      message: 'Clients can no longer book it. Appointments already booked are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await deletion.runAction(() => dispatch(deleteOnline('services', serviceId)));
    if (isDeleted) finishEditing('Service deleted');
  }

  function applyCommonService({ name, durationMin }: (typeof COMMON_SERVICES)[number]) {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    durationField.onChange(durationMin);
  }

  return (
    <Screen>
      <ScreenHeader
        title={isNew ? 'New service' : 'Edit service'}
        actions={
          !isNew && (
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel="Delete service"
              isDisabled={deletion.isRunning}
              onPress={deleteService}
            />
          )
        }
      />
      <ScreenScrollView>
        <FormTextField control={control} name="name" label="Name" placeholder="What clients book" />
        {isNew && (
          <ChipRow>
            {COMMON_SERVICES.map((commonService) => (
              <ChoiceChip
                key={commonService.name}
                label={commonService.name}
                isSelected={commonService.name === watch('name')}
                onPress={() => applyCommonService(commonService)}
              />
            ))}
          </ChipRow>
        )}
        <FormTextField
          control={control}
          name="priceText"
          label="Price"
          hint="Shown as you write it, such as £65 or From £40."
        />
        <Card>
          <NumberStepper
            label="Duration"
            unit="min"
            {...DURATION_LIMITS}
            value={durationField.value}
            onChange={durationField.onChange}
          />
          <AppText variant="small" color="textSecondary">
            Each booking takes {formatDuration(durationField.value)} in your calendar.
          </AppText>
        </Card>
      </ScreenScrollView>
      <OnlineSubmitFooter
        label="Save service"
        isSubmitting={isSubmitting}
        errorMessage={errorMessage}
        onSubmit={submit}
      />
    </Screen>
  );
}
