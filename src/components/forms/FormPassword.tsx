import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme';

import { FormInput, type FormInputProps } from './FormInput';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function FormPassword<Values extends FieldValues>({
  inputProps,
  ...fieldProps
}: Omit<FormInputProps<Values>, 'kind' | 'trailing'>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormInput
      {...fieldProps}
      inputProps={{
        autoCapitalize: 'none',
        autoComplete: 'current-password',
        autoCorrect: false,
        secureTextEntry: !isVisible,
        ...inputProps,
      }}
      trailing={
        <Touchable
          aria-label={t(isVisible ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    marginRight: -SPACING.md,
  },
});
