import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';

interface LeaveGuardProps {
  active: boolean;
}

/** Asks before typed details are lost. No draft is kept, since a destination must not lie on the device. */
const LeaveGuard: React.FC<LeaveGuardProps> = ({ active }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // Only a request that went through replaces the screen.
  usePreventRemove(active, ({ data: { action } }) =>
    action.type === 'REPLACE'
      ? navigation.dispatch(action)
      : setLeaving(action),
  );
  return (
    leaving && (
      <Dialog
        title={t('payouts.leave.question')}
        message={t('payouts.leave.detail')}
        actions={[
          {
            look: 'danger',
            label: t('payouts.leave.action'),
            onPress: () => navigation.dispatch(leaving),
          },
        ]}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
};

export default LeaveGuard;
