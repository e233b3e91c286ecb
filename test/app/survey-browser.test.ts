import {
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { WebView } from 'react-native-webview';
import { surveyRoutes } from '../../contract/surveys/routes';
import { openApp, settle, signIn } from './support/app';

const webView = () => screen.UNSAFE_getByType(WebView);

const openBestSurvey = async () => {
  const member = await signIn();
  const { items } = await member.call(surveyRoutes.list);
  await openApp(member);
  await fireEventAsync.press(await screen.findByText(items[0].title));
  await waitFor(webView);
  await settle();
  return member;
};

test('the survey browser opens only web addresses, and is given only the entry link', async () => {
  await openBestSurvey();
  const {
    source,
    onShouldStartLoadWithRequest: mayLoad,
    onMessage,
    injectedJavaScript,
  } = webView().props;
  expect([Object.keys(source), onMessage, injectedJavaScript]).toEqual([
    ['uri'],
    undefined,
    undefined,
  ]);

  const urls = [
    'https://panel.example/2',
    'data:text/html,hi',
    'tel:5550100',
    'file:///notes.txt',
    'intent://scan',
  ];
  const allowed = isTopFrame =>
    urls.filter(url => mayLoad({ url, isTopFrame }));
  expect(allowed(true)).toEqual(urls.slice(0, 1));
  expect(allowed(false)).toEqual(urls.slice(0, 2));
  expect(allowed(undefined)).toEqual(urls.slice(0, 2));
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'a web view gone blank by %s reopens at the page it had reached',
  async event => {
    const member = await openBestSurvey();
    const url = 'https://panel.example/page-4';
    await fireEventAsync(webView(), 'load', { nativeEvent: { url } });
    await fireEventAsync(webView(), event, { nativeEvent: {} });
    await screen.findByText(t('surveys.browser.dead'));

    await fireEventAsync.press(
      screen.getByRole('button', { name: t('common.retry') }),
    );
    expect(webView().props.source).toEqual({ uri: url });
    expect((await member.call(surveyRoutes.attempts)).items).toMatchObject([
      { status: 'started' },
    ]);
  },
);
