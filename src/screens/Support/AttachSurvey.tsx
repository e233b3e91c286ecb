import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  itemOfAttempt,
  type LinkedItem,
} from '../../../contract/support/schemas';
import { surveyRoutes } from '../../../contract/surveys/routes';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import PagedList from '../../components/PagedList';
import Sheet from '../../components/Sheet';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useMe } from '../../libs/hooks/useMe';
import { space } from '../../libs/theme';
import ItemHeading from './ItemHeading';

interface AttachSurveyProps {
  onChoose(item: LinkedItem): void;
}

const AttachSurvey: React.FC<AttachSurveyProps> = ({ onChoose }) => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const attempts = usePagedApi(
    surveyRoutes.attempts,
    { query: {} },
    { enabled: choosing },
  );
  // An account locked for deletion cannot list its surveys.
  if (useMe(me => me.deletionRequestedAt)) {
    return null;
  }
  return (
    <>
      <Chip
        icon="paperclip"
        label={t('support.form.attachSurvey')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          ownScroll
          title={t('support.form.attachSurvey')}
          onClose={() => setChoosing(false)}
        >
          <View style={styles.list}>
            <PagedList
              query={attempts}
              empty={{
                icon: 'clipboard-text-outline',
                title: t('support.form.noSurveys'),
              }}
              renderItem={attempt => (
                <Card
                  look="outline"
                  onPress={() => onChoose(itemOfAttempt(attempt))}
                >
                  <ItemHeading item={itemOfAttempt(attempt)} />
                </Card>
              )}
            />
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -space.l },
});

export default AttachSurvey;
