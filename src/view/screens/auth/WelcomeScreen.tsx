import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import collage from '../../../../assets/images/welcome-collage.jpg';
import {
  Button,
  Column,
  createStylesHook,
  Logo,
  SPACING,
  Text,
  useColors,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { LightStatusBar } from '../../elements/LightStatusBar';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { heroDeep } = useColors();
  const { bottom } = useSafeAreaInsets();
  const transparent = `${heroDeep}00`;

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <View style={styles.collage}>
        <Image
          source={collage}
          accessibilityLabel=""
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[`${heroDeep}AA`, transparent, transparent, heroDeep]}
          locations={[0, 0.2, 0.58, 0.97]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Column
        gap="md"
        style={[styles.introduction, { paddingBottom: bottom + SPACING.xl }]}
      >
        <Logo isOnHero />
        <Text role="heading" variant="display" color="onHero">
          Good clothes deserve another outing.
        </Text>
        <Text color="onHeroSecondary" style={styles.subtitle}>
          Free to list. Every purchase protected.
        </Text>
        <Button
          label="Create an account"
          variant="accent"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label="Sign in"
          variant="hero"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.heroDeep },
  content: { flexGrow: 1 },
  collage: { flexGrow: 1, minHeight: 200 },
  introduction: { marginTop: -SPACING.xl, paddingHorizontal: SPACING.xl },
  subtitle: { marginBottom: SPACING.sm },
}));
