import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createStyleHook, FONT_FAMILY, RADIUS, SIZE, SPACING, TEXT_VARIANTS, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type SearchInputProps = { placeholder: string; value: string; onChange: (value: string) => void };

export function SearchInput({ placeholder, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.container}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={usePalette().textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('actions.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
  },
}));
