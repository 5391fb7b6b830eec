import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MenuRow } from '@/components/ui/MenuRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCityTime } from '@/hooks/useCityTime';
import { useTheme } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { type DownloadKind, useShareSpreadsheetMutation } from '@/services/editorDirectory';
import type { ExportFormat } from '@/services/generated';

const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

/** Asks for a format, downloads the template or the export and opens the share sheet. */
export function DownloadRow({ kind }: { kind: DownloadKind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { now, toCityClock } = useCityTime();
  const runWrite = useWrite();
  const [shareSpreadsheet, { isLoading }] = useShareSpreadsheetMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t(`editorDirectory.imports.${kind}`);

  function downloadFile(format: ExportFormat): void {
    const suffix = kind === 'export' ? toCityClock(now).format('YYYY-MM-DD') : kind;
    const name = `organizations-${suffix}.${format}`;
    void runWrite(() => shareSpreadsheet({ kind, format, name }).unwrap());
  }

  return (
    <>
      <MenuRow
        icon={kind === 'export' ? 'download-outline' : 'document-text-outline'}
        label={label}
        description={t(`editorDirectory.imports.${kind}Hint`)}
        value={
          isLoading && (
            <ActivityIndicator color={colors.primary} accessibilityLabel={t('common.loading')} />
          )
        }
        onPress={() => setIsChoosing(!isLoading)}
      />
      <OptionSheet
        isOpen={isChoosing}
        title={label}
        options={FORMATS.map((value) => ({
          value,
          label: t(`editorDirectory.imports.formats.${value}`),
          icon: value === 'xlsx' ? 'grid-outline' : 'document-text-outline',
        }))}
        onSelect={downloadFile}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
