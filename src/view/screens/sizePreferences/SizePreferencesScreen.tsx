import type { ReactElement } from 'react';
import { SkeletonCards } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetFitProfileQuery } from '../../../shared/api/generatedApi';
import { QueryFallback } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { FitProfileForm } from './FitProfileForm';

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
      <QueryFallback
        query={query}
        skeleton={<SkeletonCards heights={[40, 56, 300, 160]} />}
      />
    </ScrollScreen>
  );
}
