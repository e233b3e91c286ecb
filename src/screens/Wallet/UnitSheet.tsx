import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { displayUnitSchema, type Me } from '../../../contract/accounts/schemas';
import MenuSheet from '../../components/MenuSheet';
import { useChoice } from '../../libs/hooks/useChoice';
import { useFormat } from '../../libs/hooks/useFormat';
import { useMe } from '../../libs/hooks/useMe';
import { useLocalMoney } from '../../libs/hooks/useUnit';
import { callApi } from '../../services/api.service';

interface UnitSheetProps {
  onClose(): void;
}

/** Chooses the display unit, showing the balance in each. */
const UnitSheet: React.FC<UnitSheetProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const chosen = useMe(me => me.displayUnit);
  const count = useMe(me => me.balance.confirmed) ?? 0;
  const balanceIn = {
    coins: t('common.coins', { count }),
    usd: useFormat().usd(count),
    local: useLocalMoney(true)?.(count) ?? t('wallet.noRate'),
  };
  const choose = useChoice(
    accountRoutes.me,
    {},
    (body: Pick<Me, 'displayUnit'>) =>
      callApi(accountRoutes.updateMe, { body }),
  );

  return (
    <MenuSheet
      title={t('wallet.chooseUnit')}
      onClose={onClose}
      items={displayUnitSchema.options.map(displayUnit => ({
        chosen: displayUnit === chosen,
        label: t(`wallet.units.${displayUnit}`),
        detail: balanceIn[displayUnit],
        onPress: () => choose({ displayUnit }),
      }))}
    />
  );
};

export default UnitSheet;
