import { surveyRoutes } from '../../../../contract/surveys/routes';
import { useAction } from '../../../libs/hooks/useAction';
import { ATTEMPT_READS } from '../../../libs/live/surveys.live';
import { useOpenBrowser } from '../Browser/useOpenBrowser';

/** The props of a control that opens an unfinished attempt again. */
export const useResume = (id: string): { busy: boolean; onPress(): void } => {
  const { run, busy } = useAction(surveyRoutes.resume, {
    refreshes: ATTEMPT_READS,
    onDone: useOpenBrowser(),
  });
  return { busy, onPress: () => run({ params: { id } }) };
};
