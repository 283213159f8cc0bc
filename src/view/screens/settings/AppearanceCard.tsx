import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import {
  Card,
  createStylesHook,
  Icon,
  RADIUS,
  Section,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { themeSelected } from '../../../shared/redux/preferencesSlice';

const THEME_OPTIONS = [
  { theme: 'system', label: 'System', icon: SunMoon },
  { theme: 'light', label: 'Light', icon: Sun },
  { theme: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceCard(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.preferences.theme);

  return (
    <Section title="Appearance">
      <Card role="radiogroup" aria-label="Appearance" style={styles.card}>
        {THEME_OPTIONS.map(({ theme, label, icon }) => {
          const isSelected = theme === selectedTheme;
          const color = isSelected ? 'onPrimary' : 'textSecondary';

          return (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={isSelected}
              onPress={() => dispatch(themeSelected(theme))}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', padding: SPACING.xs, gap: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
