import type { ReactElement } from 'react';
import { SkeletonCards } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetClaimQuery } from '../../../shared/api/generatedApi';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { ClaimActions } from './ClaimActions';
import { ClaimDetails } from './ClaimDetails';

/** The buyer, the seller and a moderator all read this one page. */
export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactElement {
  const query = useGetClaimQuery({ id: route.params.orderId });
  const claim = query.currentData;

  return (
    <ScrollScreen
      title="Claim"
      onRefresh={query.refetch}
      footer={
        claim &&
        claim.availableActions.length > 0 && <ClaimActions claim={claim} />
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[178, 220, 96]} />}
      >
        {loadedClaim => <ClaimDetails claim={loadedClaim} />}
      </QueryView>
    </ScrollScreen>
  );
}
