import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import {
  createStylesHook,
  ELEVATION,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../../design-system';
import type { SearchMode } from '../../../shared/redux/searchSlice';

/** Looks like the search field, and opens the Search tab with the keyboard up. */
export function SearchShortcut(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();

  function openSearch(mode: SearchMode): void {
    navigation.navigate('Tabs', { screen: 'Search', params: { mode } });
  }

  return (
    <Row align="stretch" style={styles.bar}>
      <Touchable onPress={() => openSearch('keywords')} style={styles.prompt}>
        <Icon icon={Search} color="textTertiary" />
        <Text color="textTertiary" numberOfLines={1} style={styles.text}>
          {isNarrowScreen
            ? 'Search, or describe it'
            : 'Search, or describe what you want'}
        </Text>
      </Touchable>
      <Touchable
        aria-label="Describe what you want"
        onPress={() => openSearch('interpretation')}
        style={styles.button}
      >
        <Icon icon={Sparkles} color="link" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    minHeight: 48,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: ELEVATION.raised,
  },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  text: { fontSize: 15 },
  button: { width: 48, alignItems: 'center', justifyContent: 'center' },
}));
