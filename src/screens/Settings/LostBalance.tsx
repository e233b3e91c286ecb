import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useMe } from '../../libs/hooks/useMe';
import { useUnit } from '../../libs/hooks/useUnit';

const LostBalance: React.FC = () => {
  const { t } = useTranslation();
  const unit = useUnit();
  const balance = useMe(me => me.balance);
  return (
    balance && (
      <Banner
        look="bad"
        icon="wallet-outline"
        title={t('accounts.deletion.loss', {
          amount: unit.worded(Math.max(0, balance.confirmed)),
        })}
        detail={
          balance.pending > 0
            ? t('accounts.deletion.lossPending', {
                amount: unit.worded(balance.pending),
              })
            : undefined
        }
      />
    )
  );
};

export default LostBalance;
