import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { MAX_BODY_FONT_SCALE } from './layout';
import { FONTS, lightTheme, TAP_SIZE, useTheme } from './theme';

const styles = StyleSheet.create({
  input: {
    minHeight: TAP_SIZE,
    paddingHorizontal: lightTheme.spacing.m,
    paddingVertical: lightTheme.spacing.s,
    borderWidth: 1,
    borderRadius: lightTheme.borderRadii.m,
    fontFamily: FONTS.regular,
    fontSize: lightTheme.textVariants.defaults.fontSize,
  },
});

type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'>;

export function TextField({ label, hint, error, ...input }: TextFieldProps) {
  const { colors, textVariants } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
        placeholderTextColor={colors.outline}
        {...input}
        style={[
          styles.input,
          {
            color: colors.ink,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : colors.outline,
          },
          input.multiline && {
            minHeight: ((input.numberOfLines ?? 3) + 1) * textVariants.defaults.lineHeight,
            textAlignVertical: 'top',
          },
        ]}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to one text value of a form, with that value's error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
