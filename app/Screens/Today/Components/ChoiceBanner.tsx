import { Banner } from '@Components/Banner';
import { OptionSheet } from '@Components/OptionSheet';
import { SIZE, SPACING } from '@Constants/theme';
import type { Project } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChoiceBannerProps {
  icon: LucideIcon;
  message: string;
  sheetTitle: string;
  choices: readonly { project: Project; description: string; onSelect: () => void }[];
}

/** Selects its only choice, or asks among several. Renders nothing without one. */
export function ChoiceBanner({
  icon,
  message,
  sheetTitle,
  choices,
}: ChoiceBannerProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (choices.length === 0) return null;
  return (
    <View style={styles.banner}>
      <Banner
        icon={icon}
        tone="warning"
        message={message}
        onPress={choices.length === 1 ? choices[0].onSelect : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={sheetTitle}
          options={choices.map(({ project: { name, color }, description }, index) => ({
            value: index,
            label: name,
            color,
            description,
          }))}
          onSelect={(index) => choices[index].onSelect()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as the date strip above it.
  banner: { maxWidth: SIZE.contentMaxWidth - 2 * SPACING.page, marginBottom: SPACING.gap },
});
