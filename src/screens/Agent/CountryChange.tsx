import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import CountrySheet from '../../components/CountrySheet';
import Dialog from '../../components/Dialog';
import { useApi } from '../../libs/hooks/useApi';
import { useCountryName } from '../../libs/hooks/useCountries';
import { suggestReply } from './suggest-reply';
import { useTicketAction } from './useTicketAction';

interface CountryChangeProps {
  ticketId: string;
  listOpen: boolean;
  onListClose(): void;
  onChanged(): void;
}

/** The list of countries, then the question that confirms the choice. */
const CountryChange: React.FC<CountryChangeProps> = ({
  ticketId,
  listOpen,
  onListClose,
  onChanged,
}) => {
  const { t } = useTranslation();
  const country = useApi(
    agentRoutes.member,
    { params: { id: ticketId } },
    { enabled: listOpen },
  ).data?.country;
  const [chosen, setChosen] = useState<string>();
  const chosenName = useCountryName(chosen);
  const forget = (): void => setChosen(undefined);
  const change = useTicketAction(agentRoutes.country, () => {
    forget();
    onChanged();
    suggestReply(ticketId, 'country');
  });
  if (listOpen) {
    return (
      <CountrySheet
        value={country}
        onChange={code => code !== country && setChosen(code)}
        onClose={onListClose}
      />
    );
  }
  return (
    chosen !== undefined && (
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
