import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field.tsx';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to a form, which focuses it when it is the first at fault. */
export function FormField<Values extends FieldValues, Output>({ control, name, ...rest }: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
