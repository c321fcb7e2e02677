import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { createStyleHook, FONT_FAMILY } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { getYear, type PlainDate } from '@/utils/plainDates';

import { NoteChips } from './NoteChips';
import { buildExcerpt, matchesAnyWord } from '../excerpts';
import { getFilledFieldNames } from '../noteTexts';
import type { Note } from '../queries';

function Excerpt({ text, searchWords }: { text: string; searchWords: string[] }): ReactNode {
  const styles = useStyles();
  return buildExcerpt(text, searchWords).map((word, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {word.isMatch ? <Text style={styles.match}>{word.text}</Text> : word.text}
    </Fragment>
  ));
}

function DateColumn({ date }: { date: PlainDate }): ReactNode {
  const { currentDate } = useAccountCalendar();
  return (
    <Column align="center" style={useStyles().date}>
      <Typography variant="heading">{Number(date.slice(-2))}</Typography>
      <Typography variant="label" color="accentText">
        {formatDate(date, 'month').slice(0, 3)}
      </Typography>
      {getYear(date) !== getYear(currentDate) && (
        <Typography variant="caption" color="textSecondary">
          {getYear(date)}
        </Typography>
      )}
    </Column>
  );
}

/** Previews the note's first field, then the next one or the one that matches `searchWords`. */
export function NotePreview({ note, searchWords }: { note: Note; searchWords: string[] }): ReactNode {
  const navigation = useNavigation();
  const [title = '', ...otherTexts] = getFilledFieldNames(note).map((name) => note[name]);
  const preview = otherTexts.find((text) => matchesAnyWord(text, searchWords)) ?? otherTexts[0];
  return (
    <Card onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
      <Row gap="md" align="flex-start">
        <DateColumn date={note.clinical_date} />
        <DottedSeparator isVertical />
        <Column isFlexible gap="xs">
          <Typography variant="rowTitle" numberOfLines={preview ? 2 : 4}>
            <Excerpt text={title} searchWords={searchWords} />
          </Typography>
          {preview !== undefined && (
            <Typography variant="secondary" numberOfLines={3}>
              <Excerpt text={preview} searchWords={searchWords} />
            </Typography>
          )}
          <NoteChips note={note} />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  date: { minWidth: 34 },
  match: {
    fontFamily: FONT_FAMILY.semibold,
    color: palette.tones.warning.text,
    backgroundColor: palette.tones.warning.fill,
  },
}));
