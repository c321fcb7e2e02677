import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EdgeFade } from '@/components/layout/EdgeFade';
import { useToastClearance } from '@/components/overlays/toastClearance';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { TabRoutes } from '@/routes';
import { createStyleHook, FONT_FAMILY, SIZE, SPACING } from '@/theme';

const TABS = {
  Agenda: { labelKey: 'tabs.agenda', icon: 'calendar-clear' },
  Patients: { labelKey: 'tabs.patients', icon: 'people' },
  Finances: { labelKey: 'tabs.finances', icon: 'wallet' },
  Supervision: { labelKey: 'tabs.supervision', icon: 'school' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      onLayout={useToastClearance()}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <EdgeFade />
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Typography
              variant="caption"
              color={color}
              allowFontScaling={false}
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, backgroundColor: palette.background },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: SIZE.button + SPACING.xs,
  },
  label: { fontSize: 11 },
  unselectedLabel: { fontFamily: FONT_FAMILY.regular },
}));
