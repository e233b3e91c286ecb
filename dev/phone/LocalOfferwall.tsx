import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import Button from '../../src/components/Button';
import Label from '../../src/components/Label';
import Sheet from '../../src/components/Sheet';
import type { OfferwallPort } from '../../src/types/ports.types';
import { WALL_PARTNER, WALL_TASKS } from '../partners/offers/routes.contract';
import LocalWallTask from './LocalWallTask';

const useVisitorAlias = create<string | null>(() => null);

export const localOfferwall: OfferwallPort = {
  partnerId: WALL_PARTNER.id,
  open: async ({ alias }) => useVisitorAlias.setState(alias),
};

const close = (): void => useVisitorAlias.setState(null);

/** Sits beside the app and knows the member only by alias, as a vendor's SDK does. */
const LocalOfferwall: React.FC = () => {
  const alias = useVisitorAlias();
  return alias ? (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Wall alias={alias} />
    </SafeAreaProvider>
  ) : null;
};

const Wall: React.FC<{ alias: string }> = ({ alias }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={WALL_PARTNER.name}
      onClose={close}
      footer={
        <Button look="outline" label={t('common.done')} onPress={close} />
      }
    >
      <Label tone="muted" center>
        {t('offers.offerwallDetail')}
      </Label>
      {WALL_TASKS.map(task => (
        <LocalWallTask key={task.id} task={task} alias={alias} />
      ))}
    </Sheet>
  );
};

export default LocalOfferwall;
