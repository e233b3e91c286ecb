import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import Field, { type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Words the field's error in the app's language. */
  describeError(error: FieldError): string;
}

const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  describeError,
  onChangeText,
  ...field
}: FormFieldProps<Values, Output>): React.ReactNode => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...field}
      ref={ref}
      value={value ?? ''}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error && describeError(error)}
    />
  );
};

export default FormField;
