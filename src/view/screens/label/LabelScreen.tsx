import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import {
  Button,
  EmptyState,
  Notice,
  Row,
  showToast,
  Skeleton,
  SkeletonBlock,
} from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useGetOrderQuery } from '../../../shared/api/generatedApi';
import { OfflineCaption } from '../../elements/OfflineCaption';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { LABEL_ASPECT_RATIO, LabelPreview } from './LabelPreview';

type FileAction = 'printFile' | 'shareFile';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock aspectRatio={LABEL_ASPECT_RATIO} />
  </Skeleton>
);

export function LabelScreen({
  navigation,
  route,
}: ScreenProps<'Label'>): ReactElement {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const query = useGetOrderQuery({ id: route.params.orderId });
  const [runningAction, setRunningAction] = useState<FileAction>();

  async function exportLabel(action: FileAction): Promise<void> {
    setRunningAction(action);

    try {
      // The signed URL on screen may have expired.
      const { labelUrl, trackingNo } = await query.refetch().unwrap();

      if (labelUrl) {
        await sharing[action]({
          url: labelUrl,
          fileName: `label-${trackingNo}.pdf`,
          mimeType: 'application/pdf',
        });
      }
    } catch {
      showToast("We couldn't download your label. Please try again.");
    } finally {
      setRunningAction(undefined);
    }
  }

  const footer = (
    <>
      <OfflineCaption text="You need to be online to print or share." />
      <Row gap="sm">
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          isFlexible
          isLoading={runningAction === 'shareFile'}
          isDisabled={!isOnline}
          onPress={() => exportLabel('shareFile')}
        />
        <Button
          label="Print"
          icon={Printer}
          isFlexible
          isLoading={runningAction === 'printFile'}
          isDisabled={!isOnline}
          onPress={() => exportLabel('printFile')}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      title="Postage label"
      footer={Boolean(query.currentData?.labelUrl) && footer}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {({ labelUrl, nextStep }) =>
          labelUrl ? (
            <>
              <LabelPreview url={labelUrl} />
              <Notice
                icon={Clock}
                title={nextStep.title}
                message={nextStep.body}
              />
            </>
          ) : (
            <EmptyState
              icon={FileX}
              title="No label to print"
              message={nextStep.body}
              action={{ label: 'Back to order', onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
