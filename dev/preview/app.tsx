/// <reference types="vite/client" />
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { useDirection, useLanguage } from '../../src/libs/hooks/useLanguage';
import { beginSession } from '../../src/services/session.service';
import DevApp from '../phone/DevApp';
import './remote-control';

const fontUrls = import.meta.glob<string>(
  [
    '../../assets/fonts/*.ttf',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, query: '?url', import: 'default' },
);
const fonts = new Map(
  Object.entries(fontUrls).map(([file, url]) => [
    file.replace(/^.*\/|\.ttf$/g, ''),
    `url(${url})`,
  ]),
);
for (const [family, source] of fonts) {
  document.fonts.add(new FontFace(family, source));
  // A phone falls back to a system font for Hindi; a computer may have none.
  const devanagari = fonts.get(family.replace(/^\w+-/, 'NotoSansDevanagari-'));
  document.fonts.add(
    new FontFace(family, devanagari ?? source, { unicodeRange: 'U+0900-097F' }),
  );
}

// A phone has its fonts when it goes offline.
document.fonts.forEach(font => font.load().catch(console.warn));

/** react-native-web mirrors by the `dir` attribute, where a phone uses the `direction` style. */
const Preview: React.FC = () => {
  const lang = useLanguage();
  const dir = useDirection();
  useEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return (
    <View {...{ dir }} style={styles.root}>
      <DevApp />
    </View>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

const start = async (): Promise<void> => {
  // The console and the tests hand over a test login in the address.
  const token = new URLSearchParams(window.location.hash.slice(1)).get('token');
  if (token) {
    window.history.replaceState(null, '', window.location.pathname);
    await beginSession(token).catch(console.error);
  }
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Preview />,
  );
};

start();
