import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Mark from '../../../assets/logos/mark.svg';
import { MINIMUM_AGE } from '../../../contract/accounts/rules';
import { LANGUAGE_NAMES } from '../../../contract/languages';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Glow from '../../components/Glow';
import Label from '../../components/Label';
import LanguageSheet from '../../components/LanguageSheet';
import { SchemeOverride } from '../../libs/hooks/useColors';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { usePasskeyAction } from '../../libs/hooks/usePasskeyAction';
import { palettes, space } from '../../libs/theme';
import { provePasskey, supportsPasskeys } from '../../services/passkey.service';
import { finishSignIn } from './finish-sign-in';
import SignInFlow from './SignInFlow';
import SupportAddress from './SupportAddress';
import WelcomeArt from './WelcomeArt';

const WelcomeScreen: React.FC = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sheet, setSheet] = useState<'language' | 'signIn'>();
  const close = (): void => setSheet(undefined);
  const passkey = usePasskeyAction(async () =>
    finishSignIn(await provePasskey()),
  );
  const hasPasskeys = supportsPasskeys();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <SchemeOverride value="dark">
        <Glow top={0.2} reach={0.46} />
        <SafeAreaView style={styles.page}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            <Column align="end" style={styles.padded}>
              <Chip
                opensList
                icon="translate"
                ground="sheen"
                label={LANGUAGE_NAMES[language]}
                onPress={() => setSheet('language')}
              />
            </Column>
            <WelcomeArt />
            <Column gap="m" align="start" style={styles.padded}>
              <Mark width={64} height={64} aria-hidden />
              <Text role="heading" allowFontScaling={false} style={styles.name}>
                say<Text style={styles.worth}>worth</Text>
              </Text>
              <Label variant="body" style={styles.promise}>
                {t('accounts.welcome.promise')}
              </Label>
            </Column>
            <Column gap="m" style={[styles.padded, styles.actions]}>
              {hasPasskeys && (
                <Button
                  icon="key-variant"
                  label={t('accounts.welcome.passkey')}
                  {...passkey}
                />
              )}
              <Button
                look={hasPasskeys ? 'outline' : 'main'}
                label={t('accounts.welcome.email')}
                onPress={() => setSheet('signIn')}
              />
              <View style={styles.notes}>
                <Label variant="note" tone="muted" center>
                  {t('accounts.welcome.free', { age: MINIMUM_AGE })}
                </Label>
                <SupportAddress />
              </View>
            </Column>
          </ScrollView>
        </SafeAreaView>
      </SchemeOverride>
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      <SignInFlow open={sheet === 'signIn'} onClose={close} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.ink },
  page: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.s, paddingTop: space.s },
  padded: { paddingHorizontal: space.xxl },
  // The name is a logo: it keeps its face and size in every language.
  name: {
    color: palettes.dark.text,
    fontFamily: 'Inter-Regular',
    fontSize: 40,
    lineHeight: 50,
    letterSpacing: -1,
  },
  worth: { fontFamily: 'Inter-Bold' },
  promise: { lineHeight: 26, opacity: 0.88 },
  actions: { paddingTop: space.l },
  notes: { paddingTop: space.xs },
});

export default WelcomeScreen;
