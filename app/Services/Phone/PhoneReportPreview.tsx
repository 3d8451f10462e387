import { LoadingIndicator } from '@Components/QueryView';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '../ExportServices';

/** The library opens a URL outside this list in the browser, so the list must match every URL. */
const ORIGIN_WHITELIST = ['*'];

export function PhoneReportPreview({ html, isThumbnail }: ReportPreviewProps): ReactElement {
  const { t } = useTranslation();
  // The system can end a web view's process under memory pressure, which leaves the view blank.
  const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);

  return (
    <WebView
      key={mountCount}
      accessibilityLabel={t('report.preview.title')}
      source={{ html }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      textZoom={100}
      scrollEnabled={!isThumbnail}
      setBuiltInZoomControls={!isThumbnail}
      startInLoadingState
      renderLoading={() => (
        <View style={StyleSheet.absoluteFill}>
          <LoadingIndicator />
        </View>
      )}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
