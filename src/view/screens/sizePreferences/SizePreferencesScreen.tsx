import type { ReactElement } from 'react';
import { Column, Skeleton, SkeletonBlock } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetFitProfileQuery } from '../../../shared/api/generatedApi';
import { SizeChipsSkeleton } from '../../elements/fit/SizeChips';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { FitProfileForm } from './FitProfileForm';

function SizePreferencesSkeleton(): ReactElement {
  return (
    <Column gap="xl">
      <Skeleton>
        <SkeletonBlock width="50%" height={40} />
        <SkeletonBlock height={40} />
      </Skeleton>
      <SizeChipsSkeleton />
    </Column>
  );
}

export function SizePreferencesScreen({
  route,
}: ScreenProps<'SizePreferences'>): ReactElement {
  const query = useGetFitProfileQuery();

  return query.currentData ? (
    <FitProfileForm
      profile={query.currentData}
      initialSection={route.params?.section ?? 'sizePreferences'}
    />
  ) : (
    <ScrollScreen title="My sizes">
      <QueryFallback query={query} skeleton={<SizePreferencesSkeleton />} />
    </ScrollScreen>
  );
}
