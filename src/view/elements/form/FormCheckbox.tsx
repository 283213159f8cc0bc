import type { ReactElement } from 'react';
import {
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { ChoiceRow } from '../../../design-system';

export function FormCheckbox<Values extends FieldValues>({
  label,
  ...controllerProps
}: UseControllerProps<Values> & { label: string }): ReactElement {
  const { field, fieldState } = useController(controllerProps);

  return (
    <ChoiceRow
      role="checkbox"
      label={label}
      error={fieldState.error?.message}
      isChecked={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
