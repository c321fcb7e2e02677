import { type ComponentRef, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput } from 'react-native';

import { createStyleHook, TEXT_VARIANTS, usePalette } from '@/theme';

import { useFieldStyles } from './Field';
import { INPUT_KINDS } from './inputKinds';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Typography } from '../ui/Typography';

type FormTextCardProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder: string;
  /** A longer text gets an error. It is never cut, which would lose the end of a paste. */
  maxLength: number;
  minLineCount?: number;
  findError?: (text: string, values: Values) => string | undefined;
  /** Another field whose `findError` reads this one. */
  dependentName?: FieldPath<Values>;
};

/** A long text in a card that grows with it. A tap anywhere on the card focuses the text. */
export function FormTextCard<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  maxLength,
  minLineCount = 2,
  findError,
  dependentName,
}: FormTextCardProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  function validateText(text: string, values: Values): string | undefined {
    return text.length > maxLength
      ? t('errors.max_length_count', { max: maxLength, length: text.length })
      : findError?.(text, values);
  }

  function focusInput(): void {
    inputRef.current?.focus();
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText, deps: dependentName } });
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <Card style={[isFocused && fieldStyles.focused, error && fieldStyles.invalid]}>
        <Row aria-hidden gap="sm" justify="space-between">
          <Typography variant="label">{label}</Typography>
          <Icon name="pencil" size={16} color={isFocused ? 'accentText' : 'textSecondary'} />
        </Row>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoComplete="off"
          placeholder={placeholder}
          placeholderTextColor={palette.textSecondary}
          {...INPUT_KINDS.multiline.inputProps}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, { minHeight: minLineCount * TEXT_VARIANTS.body.lineHeight }]}
        />
        {error && (
          <Typography role="alert" accessibilityLiveRegion="polite" variant="secondary" color="danger">
            {error.message}
          </Typography>
        )}
      </Card>
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { ...TEXT_VARIANTS.body, padding: 0, outlineWidth: 0, outlineStyle: 'solid', color: palette.text },
}));
