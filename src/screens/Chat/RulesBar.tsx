import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { space } from '../../libs/theme';

const RulesBar: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Row style={[styles.bar, { borderColor: useColors().hairline }]}>
      <Icon name="shield-check-outline" size={16} tone="muted" />
      <Label variant="note" tone="muted">
        {t('chat.rules')}
      </Label>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
  },
});

export default RulesBar;
