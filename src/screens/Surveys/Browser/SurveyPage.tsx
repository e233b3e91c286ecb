import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import EmptyState from '../../../components/EmptyState';
import ProgressBar from '../../../components/ProgressBar';

export interface SurveyPageHandle {
  reload(): void;
}

interface SurveyPageProps {
  entryUrl: string;
  onLoaded(url: string): void;
  ref?: React.Ref<SurveyPageHandle>;
}

const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

/** The partner's pages. They get the entry link and nothing else: no header, script or bridge of ours. */
const SurveyPage: React.FC<SurveyPageProps> = ({ entryUrl, onLoaded, ref }) => {
  const { t } = useTranslation();
  const reached = useRef(entryUrl);
  const [visit, setVisit] = useState({ number: 0, uri: entryUrl });
  const [loaded, setLoaded] = useState(0);
  const [isDead, setDead] = useState(false);
  const die = (): void => setDead(true);

  // A view whose process has gone cannot be reused, so each try gets a new one.
  const reload = (): void => {
    setVisit({ number: visit.number + 1, uri: reached.current });
    setLoaded(0);
    setDead(false);
    // Should this page not load either, the next try goes in by the entry link.
    reached.current = entryUrl;
  };
  useImperativeHandle(ref, () => ({ reload }));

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
        onShouldStartLoadWithRequest={({ url }) =>
          isWebAddress(url) || /^about:(blank|srcdoc)$/.test(url)
        }
        onOpenWindow={({ nativeEvent: { targetUrl } }) =>
          isWebAddress(targetUrl) && Linking.openURL(targetUrl)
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
