import { useTranslation } from 'react-i18next';
import { coinsPerMinute } from '../../../contract/surveys/ranking';
import type { SurveyDetails } from '../../../contract/surveys/schemas';
import Card from '../../components/Card';
import FigureRow from '../../components/FigureRow';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { useSurveyText } from './useSurveyText';

interface SurveyFactsProps {
  survey: SurveyDetails;
}

/** What a survey pays, how long it really takes, and why it matched. */
const SurveyFacts: React.FC<SurveyFactsProps> = ({ survey }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const text = useSurveyText();
  const { coins, minutes, typicalMinutes, finishRate, matchedOn, screenOut } =
    survey;
  const answers = matchedOn.filter(trait => trait !== 'age');
  const paysScreenOuts = screenOut.coins > 0 && screenOut.leftToday > 0;
  const measuredLabel =
    typicalMinutes === Math.round(minutes)
      ? t('surveys.sheet.typical')
      : t('surveys.sheet.typicalButSays', { minutes: format.number(minutes) });

  const points: [isGood: boolean, sentence: string | false][] = [
    [
      true,
      t(
        matchedOn.includes('age')
          ? 'surveys.sheet.fitsAge'
          : 'surveys.sheet.fits',
      ),
    ],
    [
      true,
      answers.length > 0 &&
        t('surveys.sheet.fitsAnswers', {
          questions: answers
            .map(id => t(`profile.questions.${id}.name`))
            .join(' · '),
        }),
    ],
    [
      paysScreenOuts,
      paysScreenOuts
        ? t('surveys.sheet.screenOutPay', {
            amount: unit.worded(screenOut.coins),
            left: screenOut.leftToday,
          })
        : t('surveys.sheet.noScreenOutPay'),
    ],
    [
      true,
      t('surveys.sheet.confirmsWithin', {
        count: Math.ceil(survey.confirmsWithinHours),
      }),
    ],
  ];

  return (
    <>
      <FigureRow
        figures={[
          {
            value: unit.amount(coins),
            label: t(
              unit.isCoins ? 'surveys.sheet.coins' : 'surveys.sheet.reward',
            ),
          },
          {
            value: text.length(typicalMinutes ?? minutes),
            label: typicalMinutes ? measuredLabel : t('surveys.sheet.stated'),
          },
          finishRate === null
            ? {
                value: unit.amount(coinsPerMinute(survey)),
                label: t('surveys.sheet.perMinute'),
              }
            : {
                value: format.percent(finishRate),
                label: t('surveys.sheet.finishIt'),
              },
        ]}
      />
      <Card>
        {points.map(([isGood, sentence]) =>
          sentence ? (
            <Row key={sentence}>
              <Icon
                name={isGood ? 'check-circle' : 'information'}
                size={17}
                tone={isGood ? 'good' : 'muted'}
              />
              <Label fill>{sentence}</Label>
            </Row>
          ) : null,
        )}
      </Card>
    </>
  );
};

export default SurveyFacts;
