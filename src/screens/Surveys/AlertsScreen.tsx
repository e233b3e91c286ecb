import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surveyRoutes } from '../../../contract/surveys/routes';
import {
  DEFAULT_ALERTS,
  type AlertSettings,
} from '../../../contract/surveys/schemas';
import Banner from '../../components/Banner';
import Body from '../../components/Body';
import type { IconName } from '../../components/Icon';
import Loaded from '../../components/Loaded';
import MenuRow from '../../components/MenuRow';
import PickerSheet from '../../components/PickerSheet';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import { useApi } from '../../libs/hooks/useApi';
import { useChoice } from '../../libs/hooks/useChoice';
import { useFormat } from '../../libs/hooks/useFormat';
import { usePorts } from '../../libs/hooks/usePorts';
import { useUnit } from '../../libs/hooks/useUnit';
import { useNotificationsStore } from '../../libs/stores/notifications.store';
import { callApi } from '../../services/api.service';
import { enableNotifications } from '../../services/notifications.service';
import type { ScreenProps } from '../../types/navigation.types';

const RATES = [0, 40, 60, 80, 100, 150];
const LENGTHS = [null, 5, 10, 15, 20, 30];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  values: Value[];
  value: Value;
  describe(value: Value): string;
  onChange(value: Value): void;
}

const ChoiceRow = <Value,>({
  icon,
  label,
  values,
  describe,
  ...choice
}: ChoiceRowProps<Value>): React.ReactNode => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={describe(choice.value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...choice}
          title={label}
          options={values.map(value => ({ value, label: describe(value) }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const AlertsScreen: React.FC<ScreenProps<'SurveyAlerts'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const { push } = usePorts();
  const notifies = useNotificationsStore(state => state.enabled);
  const choose = useChoice(surveyRoutes.alerts, {}, (body: AlertSettings) =>
    callApi(surveyRoutes.setAlerts, { body }),
  );
  const describeHour = (hour: number): string =>
    format.time(new Date(2000, 0, 1, hour));

  const renderRows = (alerts: AlertSettings): React.ReactNode => {
    const { enabled, quietHours } = alerts;
    const change = (changes: Partial<AlertSettings>): void =>
      choose({ ...alerts, ...changes });
    return (
      <>
        <View>
          <SwitchRow
            icon="bell-outline"
            label={t('surveys.alerts.enable')}
            detail={t('surveys.alerts.enableDetail')}
            on={enabled}
            onChange={on => {
              change({ enabled: on });
              if (on && push) {
                enableNotifications();
              }
            }}
          />
          <ChoiceRow
            icon="speedometer"
            label={t('surveys.alerts.minRate')}
            values={RATES}
            value={alerts.minCoinsPerMinute}
            describe={rate =>
              rate
                ? t('surveys.card.perMinute', { amount: unit.worded(rate) })
                : t('surveys.alerts.noLimit')
            }
            onChange={minCoinsPerMinute => change({ minCoinsPerMinute })}
          />
          <ChoiceRow
            icon="clock-outline"
            label={t('surveys.alerts.maxLength')}
            values={LENGTHS}
            value={alerts.maxMinutes}
            describe={minutes =>
              minutes ? format.duration(minutes) : t('surveys.alerts.noLimit')
            }
            onChange={maxMinutes => change({ maxMinutes })}
          />
          <SwitchRow
            icon="weather-night"
            label={t('surveys.alerts.quietHours')}
            detail={t('surveys.alerts.quietDetail')}
            on={quietHours !== null}
            onChange={on =>
              change({ quietHours: on ? DEFAULT_ALERTS.quietHours : null })
            }
          />
          {quietHours &&
            (['from', 'until'] as const).map(end => (
              <ChoiceRow
                key={end}
                icon={
                  end === 'from' ? 'weather-sunset-down' : 'weather-sunset-up'
                }
                label={t(`surveys.alerts.${end}`)}
                values={HOURS.filter(
                  hour =>
                    hour !== quietHours[end === 'from' ? 'until' : 'from'],
                )}
                value={quietHours[end]}
                describe={describeHour}
                onChange={hour =>
                  change({ quietHours: { ...quietHours, [end]: hour } })
                }
              />
            ))}
        </View>
        {enabled && push && !notifies && (
          <Banner
            icon="bell-off-outline"
            title={t('surveys.alerts.inAppOnly')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </>
    );
  };

  return (
    <Screen title={t('surveys.alerts.title')}>
      <Body>
        <Loaded query={useApi(surveyRoutes.alerts, {})}>{renderRows}</Loaded>
      </Body>
    </Screen>
  );
};

export default AlertsScreen;
