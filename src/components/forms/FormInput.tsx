import { type ReactNode, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyleHook, FONT_FAMILY, SPACING, TEXT_VARIANTS, usePalette } from '@/theme';

import { Field, type FieldTexts, useFieldStyles } from './Field';
import { INPUT_KINDS, type InputKind } from './inputKinds';

export type FormInputProps<Values extends FieldValues> = FieldTexts & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  kind?: InputKind;
  /** A longer text gets an error. It is never cut, which would lose the end of a paste. */
  maxLength?: number;
  findError?: (text: string) => string | undefined;
  trailing?: ReactNode;
  inputProps?: TextInputProps;
};

/** A text field that is required unless `isOptional`. Name it as the API does, so server errors find it. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  maxLength = Infinity,
  findError,
  trailing,
  inputProps,
  ...texts
}: FormInputProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const definition = INPUT_KINDS[kind];

  function validateText(text: string): string | undefined {
    if (text.trim() === '') {
      return texts.isOptional ? undefined : t(kind === 'money' ? 'errors.invalid_amount' : 'errors.required');
    }
    if (text.length > maxLength) {
      return t('errors.max_length_count', { max: maxLength, length: text.length });
    }
    return definition.findError?.(text) ?? findError?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <Field {...texts} errorMessage={error?.message}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={texts.label}
          autoComplete="off"
          placeholderTextColor={palette.textSecondary}
          {...definition.inputProps}
          {...inputProps}
          value={value}
          onChangeText={(text) => onChange(definition.maskText?.(text, value) ?? text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, kind === 'multiline' && styles.multiline, inputProps?.style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 104, lineHeight: TEXT_VARIANTS.body.lineHeight },
}));
