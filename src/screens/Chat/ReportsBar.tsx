import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chatRoutes } from '../../../contract/chat/routes';
import Banner from '../../components/Banner';
import { usePagedApi } from '../../libs/hooks/useApi';
import { space } from '../../libs/theme';

const ReportsBar: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reports = usePagedApi(chatRoutes.reports, { query: {} });
  const waiting = reports.data?.pages.some(page => page.items.length > 0);
  return (
    <View style={styles.bar}>
      <Banner
        look={waiting ? 'tint' : 'outline'}
        icon={waiting ? 'flag' : 'shield-check-outline'}
        title={t(waiting ? 'chat.reportsWaiting' : 'chat.moderation')}
        onPress={() => navigation.navigate('ChatReports')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.l, paddingVertical: space.s },
});

export default ReportsBar;
