import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accountRoutes } from '../../../contract/accounts/routes';
import Label from '../../components/Label';
import Touchable from '../../components/Touchable';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { TOUCH_TARGET } from '../../libs/theme';
import { openLink } from '../../services/link.service';
import { readCached } from '../../services/query.service';

const RETRY_SECONDS = 5;

/** For someone who cannot sign in, and so cannot open a ticket. */
const SupportAddress: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const email = useApi(
    accountRoutes.about,
    {},
    {
      keepOffline: true,
      refetchEverySeconds: readCached(accountRoutes.about, {})
        ? 0
        : RETRY_SECONDS,
    },
  ).data?.supportEmail;

  return email ? (
    <Touchable
      role="link"
      onPress={() => openLink(`mailto:${email}`)}
      style={styles.line}
    >
      <Label variant="note" weight="medium" tone="accent" center>
        {t('accounts.welcome.help', { email: format.leftToRight(email) })}
      </Label>
    </Touchable>
  ) : (
    <View style={styles.line} />
  );
};

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

export default SupportAddress;
