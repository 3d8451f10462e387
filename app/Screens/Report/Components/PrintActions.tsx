import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { usePlanGate } from '@Hooks/usePlanGate';
import type { ReportLayout } from '@Reports/layOutReport';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExportJob } from '../hooks/useExportJob';
import { usePrintShortcut } from '../hooks/usePrintShortcut';

const ACTIONS = [
  { name: 'printDocument', icon: Printer, variant: 'secondary' },
  { name: 'savePdf', icon: FileDown, variant: 'primary' },
] as const;

type ActionName = (typeof ACTIONS)[number]['name'];

export function PrintActions({ layout }: { layout?: ReportLayout }): ReactElement {
  const { t } = useTranslation();
  const { printer } = useServices();
  const { isPaid, requireFeature } = usePlanGate();
  const { runningJob, runJob } = useExportJob<ActionName>(t('report.actions.printFailed'));

  function runAction(name: ActionName): void {
    if (!layout || runningJob || !requireFeature('pdf')) return;
    void runJob(name, () => printer[name](layout.renderDocument()));
  }

  usePrintShortcut(() => runAction('printDocument'));

  return (
    <View style={styles.container}>
      {(!isPaid || printer.usesPrintDialogForPdf) && (
        <AppText variant="caption" tone="secondaryText" style={styles.hint}>
          {t(isPaid ? 'report.actions.pdfHint' : 'report.actions.paidHint')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {ACTIONS.map(({ name, icon, variant }) => (
          <Button
            key={name}
            label={t(`report.actions.${name}`)}
            icon={isPaid ? icon : Lock}
            variant={variant}
            isBusy={runningJob === name}
            isDisabled={!layout || runningJob !== null}
            onPress={() => runAction(name)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  hint: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1 },
});
