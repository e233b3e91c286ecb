import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { OfferDetail } from '../../../contract/offers/schemas';
import Amount from '../../components/Amount';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import Label from '../../components/Label';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { usePullToRefresh } from '../../libs/hooks/usePullToRefresh';
import { useUnit } from '../../libs/hooks/useUnit';
import { radius, space } from '../../libs/theme';
import DeadlineBadge from './DeadlineBadge';
import MissingStepClaim from './MissingStepClaim';
import OfferArt, { HERO_OVERLAP } from './OfferArt';
import OfferProgress from './OfferProgress';
import StepCard from './StepCard';

interface OfferOverviewProps {
  offer: OfferDetail;
  onRefresh(): Promise<unknown>;
}

const OfferOverview: React.FC<OfferOverviewProps> = ({ offer, onRefresh }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { steps, click, priceUsd } = offer;
  return (
    <ScrollView tabIndex={0} refreshControl={usePullToRefresh(onRefresh)}>
      <OfferArt hero offer={offer} />
      <Column
        gap="m"
        style={[styles.content, { backgroundColor: useColors().page }]}
      >
        <Row wrap gap="m" style={styles.heading}>
          <Column fill style={styles.title}>
            <Label role="heading" variant="heading">
              {offer.title}
            </Label>
            <Label variant="note" tone="muted">
              {t(`offers.types.${offer.type}`)}
            </Label>
          </Column>
          <Column align="end">
            <Amount coins={offer.coins} variant="heading" />
            <Label variant="note" tone="muted">
              {useUnit().other(offer.coins)}
            </Label>
          </Column>
        </Row>
        <Row wrap>
          {priceUsd ? (
            <Badge
              label={t('offers.totalSpend', {
                price: format.money(priceUsd, 'USD'),
              })}
            />
          ) : (
            <Badge look="good" label={t('offers.free')} />
          )}
          <DeadlineBadge expiresAt={offer.expiresAt} />
        </Row>
        {offer.description ? (
          <Label tone="muted">{offer.description}</Label>
        ) : null}

        {click ? (
          <OfferProgress progress={click.progress} />
        ) : (
          <SectionTitle title={t('offers.steps', { count: steps.length })} />
        )}
        {steps.map((step, index) => (
          <StepCard
            key={step.id}
            step={step}
            number={index + 1}
            progress={click?.progress[index]}
          />
        ))}

        <Banner
          look="outline"
          icon="shield-check-outline"
          title={t('offers.creditsAfter')}
          detail={t('offers.creditsAfterDetail', {
            duration: format.duration(offer.confirmsWithinHours * 60),
          })}
        />
        {click && <MissingStepClaim steps={steps} click={click} />}
      </Column>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    marginTop: -HERO_OVERLAP,
    padding: space.l,
    paddingTop: space.xl,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
  },
  heading: { alignItems: 'flex-start' },
  // A long sum in a local currency moves below the title instead of squeezing it.
  title: { minWidth: '55%' },
});

export default OfferOverview;
