import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ProgressBar } from '@Components/ProgressBar';
import { Screen } from '@Components/Screen';
import { useTheme } from '@Hooks/useTheme';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ReadingProgressProps {
  fileName: string;
  stage: keyof typeof PERCENT_RANGES;
  /** Within `stage`, from 0 to 1. */
  progress: number;
  onCancel: () => void;
}

const PERCENT_RANGES = { reading: [0, 60], interpreting: [60, 100] } as const;

export function ReadingProgress(props: ReadingProgressProps): ReactElement {
  const { fileName, stage, progress, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [startPercent, endPercent] = PERCENT_RANGES[stage];
  const percent = Math.round(startPercent + progress * (endPercent - startPercent));
  const title = t('fileImport.reading.title');
  return (
    <Screen
      title={t('fileImport.title')}
      subtitle={fileName}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState icon={FileSearch} title={title} message={t('fileImport.reading.message')}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProgressBar percent={percent} color={colors.primaryText} />
          <AppText style={styles.percent}>{percent}%</AppText>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ percent: { marginTop: 8, textAlign: 'center' } });
