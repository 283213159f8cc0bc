import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  SCREEN_MARGIN,
  SPACING,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { ItemGridSkeleton } from '../../elements/ItemGrid';
import { PagedList } from '../../elements/PagedList';
import { Screen } from '../../elements/Screen';
import { useShowList } from '../../elements/useShowList';
import { ShowPoster } from './ShowPoster';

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
        numColumns={2}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ShowPoster show={item} />
          </View>
        )}
        skeleton={
          <View style={styles.cell}>
            <ItemGridSkeleton />
          </View>
        }
        contentContainerStyle={styles.content}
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

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - CELL_PADDING },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: SPACING.md,
  },
});
