import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../../contract/surveys/attempts';
import Button from '../../../components/Button';
import { useResume } from './useResume';

interface NextStepProps {
  /** One that is overdue or resumable. */
  attempt: Attempt;
  small?: boolean;
}

const NextStep: React.FC<NextStepProps> = ({
  attempt: { id, overdue },
  small,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resume = useResume(id);
  return overdue ? (
    <Button
      needsNetwork
      small={small}
      label={t('surveys.attempt.claim')}
      onPress={() =>
        navigation.navigate('NewTicket', { about: { kind: 'attempt', id } })
      }
    />
  ) : (
    <Button
      needsNetwork
      small={small}
      label={t(small ? 'common.continue' : 'surveys.attempt.resume')}
      {...resume}
    />
  );
};

export default NextStep;
