import { Banner } from '@Components/Banner';
import { OptionSheet } from '@Components/OptionSheet';
import { SPACING } from '@Constants/theme';
import { useNavigation } from '@react-navigation/native';
import { useUnreceivedInstructions } from '@Stores/hooks/useInstructions';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Leads to the user's unreceived instructions, through a choice of site when there are several. */
export function InstructionsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const instructions = useUnreceivedInstructions();
  const projects = useProjects();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (instructions.length === 0) return null;

  const options = projects.flatMap(({ id, name, color }) => {
    const count = instructions.filter(({ projectId }) => projectId === id).length;
    if (count === 0) return [];
    return { value: id, label: name, color, description: t('today.unreceivedCount', { count }) };
  });

  function openInstructions(projectId: string): void {
    navigation.navigate('Instructions', { projectId, filter: 'toMe' });
  }

  return (
    <View style={styles.banner}>
      <Banner
        icon={Megaphone}
        tone="warning"
        message={t('today.unreceivedCount', { count: instructions.length })}
        onPress={() =>
          options.length === 1 ? openInstructions(options[0].value) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('common.features.instructions')}
          options={options}
          onSelect={openInstructions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.gap } });
