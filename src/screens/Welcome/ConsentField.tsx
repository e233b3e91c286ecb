import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Points from '../../components/Points';
import Row from '../../components/Row';
import TextLink from '../../components/TextLink';
import Touchable from '../../components/Touchable';
import { TOUCH_TARGET, space } from '../../libs/theme';
import { openLegalPage } from '../../services/link.service';
import type { NewcomerForm } from './sign-in-forms';

const ConsentField: React.FC<Pick<NewcomerForm, 'control'>> = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value: agreed, onChange },
    fieldState: { error },
  } = useController({ control, name: 'consent' });
  const untickedTone = error ? 'bad' : 'muted';

  return (
    <Column gap="s">
      <Card look="outline">
        <Label weight="semibold">{t('accounts.sharing.title')}</Label>
        <Points
          variant="note"
          points={[
            ['share-variant-outline', t('accounts.sharing.shared')],
            ['email-off-outline', t('accounts.sharing.withheld')],
          ]}
        />
        <Row wrap gap="xxl" style={styles.links}>
          <TextLink
            label={t('accounts.settings.privacyPolicy')}
            onPress={() => openLegalPage('privacyUrl')}
          />
          <TextLink
            label={t('accounts.settings.terms')}
            onPress={() => openLegalPage('termsUrl')}
          />
        </Row>
      </Card>
      <Touchable
        role="checkbox"
        aria-checked={agreed}
        onPress={() => onChange(!agreed)}
      >
        <Row gap="m" style={styles.tick}>
          <Icon
            name={agreed ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={agreed ? 'figure' : untickedTone}
            size={28}
          />
          <Label fill>{t('accounts.signUp.consent')}</Label>
        </Row>
      </Touchable>
      <FieldError error={error && t('accounts.signUp.consentMissing')} />
    </Column>
  );
};

const styles = StyleSheet.create({
  links: { paddingTop: space.xs },
  tick: { minHeight: TOUCH_TARGET },
});

export default ConsentField;
