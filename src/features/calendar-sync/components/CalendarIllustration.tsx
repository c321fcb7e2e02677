import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const HOURS = ['14:00', '15:00', '16:00'];
const HOUR_HEIGHT = 44;
const HOUR_LABEL_WIDTH = 44;

function EventLabel({ initials, time }: { initials: string; time: string }): ReactNode {
  return (
    <Row isFlexible gap="sm">
      <Typography variant="rowTitle" color="info" allowFontScaling={false}>
        {initials}
      </Typography>
      <Typography variant="secondary" color="info" allowFontScaling={false}>
        {time}
      </Typography>
    </Row>
  );
}

/** An afternoon as Google shows it, with one event being dragged to a later hour. */
export function CalendarIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View aria-hidden>
        {HOURS.map((hour) => (
          <Row key={hour} align="flex-start" style={styles.hour}>
            <Typography
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.hourLabel}
            >
              {hour}
            </Typography>
            <Column isFlexible style={styles.hourLine}>
              <DottedSeparator />
            </Column>
          </Row>
        ))}
        <Column gap="sm" style={styles.events}>
          <Row style={styles.event}>
            <EventLabel initials="R. N." time="14:00 – 14:50" />
          </Row>
          <View style={styles.vacatedSlot} />
          <Row style={[styles.event, styles.draggedEvent]}>
            <EventLabel initials="M. A." time="16:00 – 16:50" />
            <Column align="center" justify="center" style={styles.mark}>
              <Icon name="sync" size={16} color="onPrimary" />
            </Column>
          </Row>
        </Column>
      </View>
    </Card>
  );
}

const EVENT_SHAPE = { height: HOUR_HEIGHT - SPACING.sm, borderRadius: SPACING.sm + 2 };

const useStyles = createStyleHook((palette) => ({
  hour: { height: HOUR_HEIGHT },
  hourLabel: { width: HOUR_LABEL_WIDTH, marginTop: -SPACING.xs },
  hourLine: { marginTop: SPACING.xs - 1 },
  events: { position: 'absolute', top: SPACING.sm, left: HOUR_LABEL_WIDTH, right: 0 },
  event: {
    ...EVENT_SHAPE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs + 1,
    backgroundColor: palette.tones.info.fill,
  },
  vacatedSlot: { ...EVENT_SHAPE, borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.separator },
  draggedEvent: { boxShadow: palette.shadow.raised, transform: [{ translateY: -12 }, { rotate: '-2deg' }] },
  mark: { width: 26, height: 26, borderRadius: RADIUS.full, backgroundColor: palette.accentMark },
}));
