import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  itemOfAttempt,
  type LinkedItem,
} from '../../../contract/support/schemas';
import { surveyRoutes } from '../../../contract/surveys/routes';
import Card from '../../components/Card';
import PagedList from '../../components/PagedList';
import Sheet from '../../components/Sheet';
import { usePagedApi } from '../../libs/hooks/useApi';
import { space } from '../../libs/theme';
import ItemHeading from './ItemHeading';

interface AttemptSheetProps {
  onChoose(item: LinkedItem): void;
  onClose(): void;
}

const AttemptSheet: React.FC<AttemptSheetProps> = ({ onChoose, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet ownScroll title={t('support.form.attachSurvey')} onClose={onClose}>
      <View style={styles.list}>
        <PagedList
          query={usePagedApi(surveyRoutes.attempts, { query: {} })}
          empty={{
            icon: 'clipboard-text-outline',
            title: t('support.form.noSurveys'),
          }}
          renderItem={attempt => (
            <Card
              look="outline"
              onPress={() => {
                onChoose(itemOfAttempt(attempt));
                onClose();
              }}
            >
              <ItemHeading item={itemOfAttempt(attempt)} />
            </Card>
          )}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -space.l },
});

export default AttemptSheet;
