import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, RADIUS, SPACING } from '@/theme';
import { splitWords } from '@/utils/text';

type ReminderPreviewProps = { preview: Schemas['ReminderPreview']; personalNote: string };

/** The message as the patient receives it. */
export function ReminderPreview({ preview, personalNote }: ReminderPreviewProps): ReactNode {
  const styles = useStyles();
  // WhatsApp refuses line breaks in a template parameter, so the server joins the lines.
  const note = splitWords(personalNote).join(' ');
  return (
    <View style={styles.chat}>
      <Column gap="md" style={styles.message}>
        <Typography>{note ? preview.text_with_note.replace('{note}', () => note) : preview.text}</Typography>
        {preview.button_labels.map((label) => (
          <Fragment key={label}>
            <DottedSeparator />
            <Typography variant="rowTitle" color="success" isCentered>
              {label}
            </Typography>
          </Fragment>
        ))}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  chat: {
    padding: SPACING.lg,
    paddingRight: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.success.fill,
  },
  message: {
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: palette.sheet,
    boxShadow: palette.shadow.soft,
  },
}));
