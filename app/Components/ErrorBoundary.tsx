import { createStyles } from '@Hooks/useTheme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
  /** Called before `children` mount again. */
  onReset?: () => void;
}

/** Replaces `children` after a render error, and mounts them afresh on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private readonly handleReset = (): void => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? <ErrorMessage onReset={this.handleReset} /> : this.props.children;
  }
}

function ErrorMessage({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('sync.crash.title')}
          message={t('sync.crash.message')}
        >
          <Button label={t('sync.crash.action')} onPress={onReset} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
