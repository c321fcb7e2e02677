import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldTexts, useFieldStyles } from './Field';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type PickerFieldProps = FieldTexts & {
  valueText: string | undefined;
  errorMessage?: string;
  leading?: ReactNode;
  hasChevron?: boolean;
  onPress: () => void;
};

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  valueText,
  leading,
  hasChevron,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const text = valueText ?? t('select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, fieldProps.errorMessage !== undefined && styles.invalid]}
      >
        {leading}
        <Column isFlexible>
          <Typography color={valueText ? 'text' : 'textSecondary'}>{text}</Typography>
        </Column>
        {hasChevron && <Icon name="chevron-down" size={18} />}
      </Touchable>
    </Field>
  );
}
