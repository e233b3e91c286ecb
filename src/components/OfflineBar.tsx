import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accountRoutes } from '../../contract/accounts/routes';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useColors } from '../libs/hooks/useColors';
import { useFormat } from '../libs/hooks/useFormat';
import { useIsLive } from '../libs/stores/connection.store';
import { space } from '../libs/theme';
import { cachedAt } from '../services/query.service';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';

const OfflineBar: React.FC = () => {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const isLive = useIsLive();
  useAnnouncement(!isLive && t('common.offline'));
  if (isLive) {
    return null;
  }
  const updatedAt = cachedAt(accountRoutes.me, {});
  return (
    <Row role="status" style={[styles.bar, { backgroundColor: colors.ink }]}>
      <Icon name="cloud-off-outline" size={16} tone="white" />
      <Label variant="note" weight="medium" tone="white">
        {updatedAt
          ? t('common.offlineSince', {
              moment: format.momentInSentence(new Date(updatedAt)),
            })
          : t('common.offline')}
      </Label>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: 6,
  },
});

export default OfflineBar;
