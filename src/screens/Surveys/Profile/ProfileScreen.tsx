import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import type {
  Profile,
  ProfileItem,
} from '../../../../contract/surveys/schemas';
import Badge from '../../../components/Badge';
import Body from '../../../components/Body';
import Card from '../../../components/Card';
import Dialog from '../../../components/Dialog';
import Label from '../../../components/Label';
import Loaded from '../../../components/Loaded';
import MenuRow from '../../../components/MenuRow';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import Sheet from '../../../components/Sheet';
import { useAction } from '../../../libs/hooks/useAction';
import { useApi } from '../../../libs/hooks/useApi';
import { MATCH_READS } from '../match-reads';
import { QUESTION_ICONS } from './question-icons';
import QuestionForm from './QuestionForm';
import { useAnswerText } from './useAnswerText';

const ProfileScreen: React.FC = () => {
  const { t } = useTranslation();
  const text = useAnswerText();
  const query = useApi(surveyRoutes.profile, {});
  const [editing, setEditing] = useState<ProfileItem>();
  const [isClearing, setClearing] = useState(false);
  const close = (): void => {
    setEditing(undefined);
    setClearing(false);
  };
  const thenClose = { refreshes: MATCH_READS, onShown: close };
  const deleting = useAction(surveyRoutes.deleteAnswer, thenClose);
  const clearing = useAction(surveyRoutes.deleteAnswers, thenClose);
  const showing = useAction(surveyRoutes.showHidden, {
    refreshes: MATCH_READS,
  });

  const renderItem = (item: ProfileItem): React.ReactNode => {
    const { question, state, answer } = item;
    const blank = t(
      state === 'declined' ? 'profile.declined' : 'profile.unanswered',
    );
    return (
      <MenuRow
        key={question}
        icon={QUESTION_ICONS[question]}
        label={t(`profile.questions.${question}.name`)}
        detail={answer === null ? blank : text.answer(question, answer)}
        trailing={
          state === 'stale' || state === 'unanswered' ? (
            <Badge
              label={t(state === 'stale' ? 'profile.stale' : 'profile.add')}
            />
          ) : undefined
        }
        onPress={() => setEditing(item)}
      />
    );
  };

  const renderProfile = ({
    items,
    hiddenSurveys,
  }: Profile): React.ReactNode => {
    const settled = items.filter(
      ({ state }) => state === 'answered' || state === 'declined',
    );
    const progress = t('profile.progress', {
      answered: settled.length,
      total: items.length,
    });
    return (
      <>
        <Card>
          <Label variant="control">{progress}</Label>
          <ProgressBar
            fraction={settled.length / items.length}
            label={progress}
          />
          <Label variant="note" tone="muted">
            {t('profile.privacy')}
          </Label>
        </Card>
        <View>
          {items.map(renderItem)}
          {hiddenSurveys > 0 && (
            <MenuRow
              icon="eye-outline"
              label={t('profile.showHidden', { total: hiddenSurveys })}
              trailing={null}
              onPress={() => showing.run({})}
            />
          )}
          {items.some(({ state }) => state !== 'unanswered') && (
            <MenuRow
              icon="delete-outline"
              tone="bad"
              label={t('profile.deleteAll')}
              trailing={null}
              onPress={() => setClearing(true)}
            />
          )}
        </View>
      </>
    );
  };

  return (
    <Screen title={t('profile.title')}>
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>{renderProfile}</Loaded>
      </Body>
      {editing && (
        <Sheet
          title={t(`profile.questions.${editing.question}.name`)}
          onClose={close}
        >
          <QuestionForm
            id={editing.question}
            submitLabel={t('common.save')}
            onSaved={close}
            aside={
              editing.state !== 'unanswered' && {
                needsNetwork: true,
                label: t('profile.deleteOne'),
                busy: deleting.busy,
                onPress: () =>
                  deleting.run({ params: { question: editing.question } }),
              }
            }
          />
        </Sheet>
      )}
      {isClearing && (
        <Dialog
          title={t('profile.deleteAll')}
          message={t('profile.deleteAllMessage')}
          actions={[
            {
              look: 'danger',
              needsNetwork: true,
              label: t('profile.deleteAll'),
              busy: clearing.busy,
              onPress: () => clearing.run({}),
            },
          ]}
          onClose={close}
        />
      )}
    </Screen>
  );
};

export default ProfileScreen;
