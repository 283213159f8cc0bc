import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  SkeletonCards,
  SPACING,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { ShowCard } from '../../elements/ShowCard';
import { useShowList } from '../../elements/useShowList';

export function ShowsScreen({
  navigation,
}: ScreenProps<'Shows'>): ReactElement {
  const query = useShowList();

  function openCreateShow(): void {
    navigation.navigate('CreateShow');
  }

  return (
    <Screen
      title="Live shows"
      actions={
        <Button
          label="Go live"
          icon={Radio}
          size="small"
          onPress={openCreateShow}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ShowCard show={item} titleLineCount={2} style={styles.card} />
        )}
        skeleton={<SkeletonCards heights={[84, 84, 84]} />}
        emptyState={
          <EmptyState
            icon={Radio}
            title="Nobody's live right now"
            message="Follow sellers to hear when they start, or sell from your own wardrobe."
            action={{ label: 'Host a show', onPress: openCreateShow }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
