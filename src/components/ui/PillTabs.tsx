import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext, SPACING } from '@/theme';

import { Pill } from './Pill';
import type { Option } from './SegmentedControl';

// Leaves part of the previous tab in view, which shows that the row scrolls.
const SCROLL_MARGIN = 96;

type PillTabsProps<Value> = { options: Option<Value>[]; value: Value; onChange: (value: Value) => void };

/** A full-width row of sub-tabs that scrolls the selected one into view. */
export function PillTabs<Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {options.map((option) => (
          <Pill
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
          />
        ))}
      </MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm - 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
