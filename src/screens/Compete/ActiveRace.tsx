import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Race } from '../../../contract/compete/schemas';
import Column from '../../components/Column';
import TextLink from '../../components/TextLink';
import JoinButton from './JoinButton';
import RaceHero from './RaceHero';
import RaceHint from './RaceHint';
import StandingRow from './StandingRow';

interface ActiveRaceProps {
  race: Race;
}

const ActiveRace: React.FC<ActiveRaceProps> = ({ race }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Race', { id: race.id });
  const { standings, me } = race;
  return (
    <>
      <RaceHero race={race} onPress={open} />
      {!me && <JoinButton race={race} />}
      <Column>
        {standings.map(standing => (
          <StandingRow key={standing.rank} {...standing} />
        ))}
        {me && !standings.some(standing => standing.isMe) && (
          <StandingRow isMe rank={me.rank} coins={me.coins} />
        )}
      </Column>
      <Column align="center" gap="xs">
        <RaceHint race={race} />
        <TextLink label={t('compete.race.details')} onPress={open} />
      </Column>
    </>
  );
};

export default ActiveRace;
