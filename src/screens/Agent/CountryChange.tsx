import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import CountrySheet from '../../components/CountrySheet';
import Dialog from '../../components/Dialog';
import { useCountryName } from '../../libs/hooks/useCountries';
import { useTicketAction } from './useTicketAction';

interface CountryChangeProps {
  ticketId: string;
  country: string | undefined;
  listOpen: boolean;
  onListClose(): void;
}

/** The list of countries, then the question that confirms the choice. */
const CountryChange: React.FC<CountryChangeProps> = ({
  ticketId,
  country,
  listOpen,
  onListClose,
}) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>();
  const chosenName = useCountryName(chosen);
  const forget = (): void => setChosen(undefined);
  const change = useTicketAction(agentRoutes.country, forget);
  if (listOpen) {
    return (
      <CountrySheet
        value={country}
        onChange={setChosen}
        onClose={onListClose}
      />
    );
  }
  return (
    chosen !== undefined &&
    chosen !== country && (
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
    )
  );
};

export default CountryChange;
