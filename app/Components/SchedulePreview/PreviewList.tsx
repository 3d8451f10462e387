import { Banner } from '@Components/Banner';
import { FormScrollView } from '@Components/FormScrollView';
import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { SlipText } from '@Components/SlipText';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { FlashList } from '@shopify/flash-list';
import type { SchedulePreview, TaskMove } from '@Stores/schedulePreview';
import type { ProjectData } from '@Types/projectData';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface PreviewListProps {
  data: ProjectData;
  preview: SchedulePreview;
  header: ReactElement;
  /** Keyed rows between `header` and the moves. */
  optionRows?: readonly ReactElement[];
}

/** The default offset would leave no room for a field above a landscape keyboard. */
function ListScrollView(props: ScrollViewProps): ReactElement {
  return <FormScrollView {...props} bottomOffset={SPACING.page} />;
}

export function PreviewList({
  data,
  preview,
  header,
  optionRows = [],
}: PreviewListProps): ReactElement {
  const { changes, moves, errorCode } = preview;
  const overlapCount = changes.filter(({ type }) => type === 'dependency').length;
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { bottom } = useSafeAreaInsets();
  const getTaskLabel = useTaskLabel(data);

  const heading = (
    <View key="moves" style={styles.heading}>
      {overlapCount > 0 && (
        <Banner
          icon={Link}
          tone="warning"
          message={t('status.preview.overlaps', { count: overlapCount })}
        />
      )}
      {errorCode ? (
        <Banner icon={TriangleAlert} tone="danger" message={t(`common.editErrors.${errorCode}`)} />
      ) : (
        <Section
          title={
            moves.length > 0
              ? t('status.preview.moves', { count: moves.length })
              : t('status.preview.noMoves')
          }
        />
      )}
    </View>
  );

  function renderMove({ before, after, slipDays }: TaskMove): ReactElement {
    return (
      <ListRow
        title={getTaskLabel(before.taskId)}
        subtitle={`${formatRange(before.start, before.end)} → ${formatRange(after.start, after.end)}`}
        trailing={<SlipText slipDays={slipDays} />}
      />
    );
  }

  return (
    <FlashList
      data={[...optionRows, heading, ...moves]}
      keyExtractor={(item) => ('before' in item ? item.before.taskId : `option ${item.key}`)}
      getItemType={(item) => ('before' in item ? 'move' : 'option')}
      renderItem={({ item }) => ('before' in item ? renderMove(item) : item)}
      renderScrollComponent={ListScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        gap: 0,
        paddingTop: SPACING.gap,
        paddingBottom: bottom + SPACING.page,
      }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.gap, paddingTop: SPACING.gap } });
