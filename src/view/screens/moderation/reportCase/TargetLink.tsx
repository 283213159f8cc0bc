import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, Tag } from '../../../../design-system';
import type { ReportCase } from '../../../../shared/api/generatedApi';
import { REPORT_TARGET_NOUNS } from '../../../../shared/utils/reportLabels';

export function TargetLink({
  reportCase,
}: {
  reportCase: ReportCase;
}): ReactElement | null {
  const navigation = useNavigation();
  const { targetType, targetId, isTargetVisible, isShowLive } = reportCase;

  if (!isTargetVisible) {
    return (
      <Row>
        <Tag
          label={`This ${REPORT_TARGET_NOUNS[targetType]} is no longer on Rehang`}
          tone="neutral"
        />
      </Row>
    );
  }

  if (targetType === 'item') {
    return (
      <Button
        label="See the listing now"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('ItemDetail', { itemId: targetId })}
      />
    );
  }

  if (targetType === 'show') {
    return (
      <Button
        label={isShowLive ? 'Watch it live' : 'See the show'}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Show', { showId: targetId })}
      />
    );
  }

  return null;
}
