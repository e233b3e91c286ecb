import { useEffect, useEffectEvent } from 'react';

interface WebViewProps {
  source: { uri: string };
  onLoadProgress(event: { nativeEvent: { progress: number } }): void;
  onError(): void;
}

const FRAME = { flex: 1, border: 0, background: 'white' };

/**
 * Sandboxed, so that the page cannot read the tab's token. That also hides where
 * it has got to: the app learns of the finish link over its socket instead.
 */
export const WebView: React.FC<WebViewProps> = ({
  source: { uri },
  onLoadProgress,
  onError,
}) => {
  const fail = useEffectEvent(onError);
  // A frame never says that it failed to load.
  useEffect(() => {
    fetch(uri, { method: 'HEAD', mode: 'no-cors' }).catch(() => fail());
  }, [uri]);
  return (
    <iframe
      title="Survey"
      src={uri}
      sandbox="allow-forms allow-scripts"
      onLoad={() => onLoadProgress({ nativeEvent: { progress: 1 } })}
      style={FRAME}
    />
  );
};
