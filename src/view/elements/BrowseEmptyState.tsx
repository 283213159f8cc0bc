import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../design-system';

/** An empty state whose action opens Home. */
export function BrowseEmptyState(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      {...props}
      action={{
        label: 'Browse items',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      }}
    />
  );
}
