import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, showToast, useColors } from '../../../design-system';
import { useServices } from '../../../services/ServicesContext';
import { toApiError } from '../../../shared/api/apiError';
import type { CreateDataExportApiResponse } from '../../../shared/api/generatedApi';

interface ExportRowProps {
  createExport(): Promise<CreateDataExportApiResponse>;
}

export function ExportRow({ createExport }: ExportRowProps): ReactElement {
  const colors = useColors();
  const { sharing } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    setIsExporting(true);

    try {
      const file = await createExport();
      await sharing.shareFile({ ...file, mimeType: 'application/json' });
    } catch (error) {
      showToast(toApiError(error).message);
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <ListRow
      icon={Download}
      title="Export my data"
      subtitle="One file to save or share"
      trailing={
        isExporting ? (
          <ActivityIndicator
            aria-label="Preparing your file"
            color={colors.link}
          />
        ) : undefined
      }
      onPress={isExporting ? undefined : shareExport}
    />
  );
}
