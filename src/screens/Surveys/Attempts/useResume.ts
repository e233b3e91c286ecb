import { useNavigation } from '@react-navigation/native';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import { useAction } from '../../../libs/hooks/useAction';
import { ATTEMPT_READS } from '../../../libs/live/surveys.live';

/** The props of a control that opens an unfinished attempt again. */
export const useResume = (id: string): { busy: boolean; onPress(): void } => {
  const navigation = useNavigation();
  const { run, busy } = useAction(surveyRoutes.resume, {
    refreshes: ATTEMPT_READS,
    onDone: attempt => navigation.navigate('SurveyBrowser', attempt),
  });
  return { busy, onPress: () => run({ params: { id } }) };
};
