import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import EmptyState from '../../../components/EmptyState';
import ProgressBar from '../../../components/ProgressBar';
import { API_URL } from '../../../services/api.service';
import { openLink } from '../../../services/link.service';

export interface SurveyPageHandle {
  reload(): void;
}

interface SurveyPageProps {
  entryUrl: string;
  onLoaded(url: string): void;
  ref?: React.Ref<SurveyPageHandle>;
}

const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

// What video players and captchas put in their frames.
const EMBEDDED = /^(about|blob|data):/i;

/** The partner's pages. They get the entry link and nothing else: no header, script or bridge of ours. */
const SurveyPage: React.FC<SurveyPageProps> = ({ entryUrl, onLoaded, ref }) => {
  const { t } = useTranslation();
  const reached = useRef(entryUrl);
  const [visit, setVisit] = useState({ number: 0, uri: entryUrl });
  const [loaded, setLoaded] = useState(0);
  const [isDead, setDead] = useState(false);
  const die = (): void => setDead(true);

  // A view whose process has gone cannot be reused, so each visit gets a new one.
  const goTo = (uri: string): void => {
    setVisit({ number: visit.number + 1, uri });
    setLoaded(0);
    setDead(false);
  };
  const reload = (): void => {
    goTo(reached.current);
    // Should this page not load either, the next try goes in by the entry link.
    reached.current = entryUrl;
  };
  useImperativeHandle(ref, () => ({ reload }));

  const mayLoad: WebViewProps['onShouldStartLoadWithRequest'] = ({
    url,
    isTopFrame,
  }) => {
    // Android does not say which frame is asking.
    if (EMBEDDED.test(url)) {
      return !isTopFrame;
    }
    // A release refuses plain HTTP, so one such hop in a partner's redirects would end the survey.
    if (
      isTopFrame !== false &&
      /^http:/i.test(url) &&
      API_URL.startsWith('https:')
    ) {
      const secure = url.replace(/^http/i, 'https');
      if (secure === visit.uri) {
        die();
      } else {
        goTo(secure);
      }
      return false;
    }
    return isWebAddress(url);
  };

  if (isDead) {
    return (
      <EmptyState
        icon="web-off"
        title={t('surveys.browser.dead')}
        detail={t('surveys.browser.deadDetail')}
        action={{ look: 'main', label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <WebView
        key={visit.number}
        source={{ uri: visit.uri }}
        // The library hands whatever is off this list to other apps, so we do the refusing.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={mayLoad}
        onOpenWindow={({ nativeEvent: { targetUrl } }) =>
          isWebAddress(targetUrl) && openLink(targetUrl)
        }
        allowsInlineMediaPlayback
        onLoadProgress={({ nativeEvent }) => setLoaded(nativeEvent.progress)}
        onLoad={({ nativeEvent: { url } }) => {
          if (isWebAddress(url)) {
            reached.current = url;
            onLoaded(url);
          }
        }}
        onError={die}
        onHttpError={({ nativeEvent }) =>
          nativeEvent.statusCode >= 500 && die()
        }
        onRenderProcessGone={die}
        onContentProcessDidTerminate={die}
      />
      {loaded < 1 && (
        <View style={styles.loading}>
          <ProgressBar
            fraction={Math.max(0.1, loaded)}
            height={2}
            label={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loading: { position: 'absolute', top: 0, start: 0, end: 0 },
});

export default SurveyPage;
