import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import CountrySheet from '../../components/CountrySheet';
import Dialog from '../../components/Dialog';
import MenuRow from '../../components/MenuRow';
import { useCountryName } from '../../libs/hooks/useCountries';
import { useTicketAction } from './useTicketAction';

interface CountryRowProps {
  ticketId: string;
  country: string;
}

const CountryRow: React.FC<CountryRowProps> = ({ ticketId, country }) => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const chosenName = useCountryName(chosen);
  const forget = (): void => setChosen(undefined);
  const change = useTicketAction(agentRoutes.country, forget);
  return (
    <>
      <MenuRow
        icon="earth"
        label={t('agent.member.country')}
        value={useCountryName(country)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <CountrySheet
          value={country}
          onChange={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen !== undefined && chosen !== country && (
        <Dialog
          title={t('agent.country.question', { country: chosenName })}
          message={t('agent.country.detail')}
          onClose={forget}
          actions={[
            {
              label: t('agent.country.action'),
              needsNetwork: true,
              busy: change.busy,
              onPress: () =>
                change.run({
                  params: { id: ticketId },
                  body: { country: chosen },
                }),
            },
          ]}
        />
      )}
    </>
  );
};

export default CountryRow;
