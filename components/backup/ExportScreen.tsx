import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/Field';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { exportStrings } from '@/constants/strings/backup';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';
import { shareExport, type ExportFormat } from '@/store/backup/shareExport';

import { TaskProgress } from './TaskProgress';
import { useBackupTask, type BackupTask } from './useBackupTask';

const FORMAT_STYLES = {
  json: { icon: 'archive-outline', tone: 'accent', buttonVariant: 'filled' },
  csv: { icon: 'grid-outline', tone: 'success', buttonVariant: 'tonal' },
} as const;

export function ExportScreen(): ReactElement {
  const stores = useStores();
  const hasDamage = useStore(stores.database.status, (status) => status.damagedKeys.length > 0);
  // One task serves both files, because Android rejects overlapping share sheets.
  const task = useBackupTask();
  const [activeFormat, setActiveFormat] = useState<ExportFormat>();

  function shareFile(format: ExportFormat): void {
    void task.run((reportProgress) => {
      setActiveFormat(format);
      return shareExport(stores, format, reportProgress);
    });
  }

  return (
    <Screen header={<Header title={exportStrings.title} />}>
      <Notice
        icon="eye-outline"
        tone="urge"
        title={exportStrings.warningTitle}
        message={exportStrings.warning}
      />
      {hasDamage && <Notice icon="warning" tone="error" message={exportStrings.incomplete} />}
      {(['json', 'csv'] as const).map((format) => (
        <ExportCard
          key={format}
          format={format}
          task={format === activeFormat ? task : undefined}
          onShare={() => shareFile(format)}
        />
      ))}
      <Footnote isCentered text={exportStrings.footnote} />
    </Screen>
  );
}

interface ExportCardProps {
  format: ExportFormat;
  /** Set when the latest run was for this `format`. */
  task: BackupTask | undefined;
  onShare: () => void;
}

function ExportCard({ format, task, onShare }: ExportCardProps): ReactElement {
  const { title, subtitle, message, action } = exportStrings[format];
  const { icon, tone, buttonVariant } = FORMAT_STYLES[format];
  // A short export goes from 0 straight to 1, and shows only the busy button.
  const progress = task?.progress ?? 0;
  const isPartlyDone = progress > 0 && progress < 1;
  return (
    <Card isFlush style={styles.card}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} />
      <View style={styles.body}>
        <AppText variant="detail">{message}</AppText>
        {task?.errorMessage && <ErrorText message={task.errorMessage} />}
        <Button
          label={action}
          icon="share-outline"
          variant={buttonVariant}
          isBusy={task?.progress !== undefined}
          onPress={onShare}
        />
        {isPartlyDone && <TaskProgress label={exportStrings.preparing} progress={progress} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
