import type { Control } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import type { Profile } from '../../utils/accountSchemas';
import { NAME_INPUT_PROPS } from './inputProps';
import { RolePicker } from './RolePicker';

interface ProfileFieldsProps {
  control: Control<Profile>;
  onSubmit(): void;
}

/** The role and name, for a first Apple sign-in and for Settings. */
export function ProfileFields({ control, onSubmit }: ProfileFieldsProps) {
  return (
    <>
      <RolePicker control={control} name="role" />
      <FormTextField
        control={control}
        name="displayName"
        {...NAME_INPUT_PROPS}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
