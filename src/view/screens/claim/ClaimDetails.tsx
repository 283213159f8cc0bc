import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Card, Column, Notice, Section, Text } from '../../../design-system';
import type { Claim, OrderLine } from '../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { CONDITION_LABELS, formatSize } from '../../../shared/utils/itemLabels';
import { joinDetails } from '../../../shared/utils/text';
import { ListingHeading } from '../../elements/ListingHeading';
import { StatusCard } from '../../elements/orders/StatusCard';
import { TrackingHistory } from '../../elements/orders/TrackingHistory';
import { PhotoStrip } from '../../elements/PhotoStrip';
import { describeClaim } from './describeClaim';
import { ReportCard, StatementCard } from './StatementCard';

function ListingSnapshot({ line }: { line: OrderLine }): ReactElement {
  const { title, brand, size, condition, description } = line;

  return (
    <Card>
      <ListingHeading
        title={title}
        priceMinor={line.priceMinor}
        details={[
          brand,
          formatSize(size),
          condition && CONDITION_LABELS[condition],
        ]}
      />
      <Text color="textSecondary">{description || 'No description.'}</Text>
      <PhotoStrip photos={line.photos} label={`${title}, photo`} />
    </Card>
  );
}

export function ClaimDetails({ claim }: { claim: Claim }): ReactElement {
  const { order, response, decision, seller } = claim;

  return (
    <>
      <StatusCard {...describeClaim(claim)} />
      {decision && decision.reason !== null && (
        <Notice
          icon={Scale}
          title="The moderator's reason"
          message={decision.reason}
        />
      )}
      <Section title="The report">
        <ReportCard claim={claim} />
      </Section>
      <Section title="The response">
        {response ? (
          <StatementCard author={seller} caption="Seller" {...response} />
        ) : (
          <Card>
            <Text color="textSecondary">
              {decision
                ? `There was no response from ${seller.username}.`
                : `No response from ${seller.username} yet.`}
            </Text>
          </Card>
        )}
      </Section>
      <Section title="The listing, as bought">
        {order.items.map(line => (
          <ListingSnapshot key={line.itemId} line={line} />
        ))}
      </Section>
      <Section title="Tracking">
        <Card>
          <Column>
            <Text weight="bold" selectable>
              {order.trackingNo}
            </Text>
            {order.shippedAt !== null && (
              <Text variant="caption" color="textSecondary">
                {joinDetails(['Shipped', formatDayAndTime(order.shippedAt)])}
              </Text>
            )}
          </Column>
          <TrackingHistory events={order.trackingEvents} />
        </Card>
      </Section>
    </>
  );
}
