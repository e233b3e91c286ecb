import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { MemberFile } from '../../../contract/support/evidence';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import FigureRow from '../../components/FigureRow';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import MenuRow from '../../components/MenuRow';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import { useApi, usePagedApi } from '../../libs/hooks/useApi';
import { useCountryName } from '../../libs/hooks/useCountries';
import { useFormat } from '../../libs/hooks/useFormat';
import TicketRow from '../Support/TicketRow';
import { SOURCE_ICONS } from '../Wallet/entry-looks';
import EntrySum from '../Wallet/EntrySum';

interface MemberTabProps {
  ticketId: string;
  onChangeCountry(): void;
}

interface MemberSummaryProps {
  member: MemberFile;
  onChangeCountry(): void;
}

const MemberSummary: React.FC<MemberSummaryProps> = ({
  member,
  onChangeCountry,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Column gap="l">
      <Row gap="m">
        <Disc name={member.displayName} size={48} />
        <Column fill>
          <Label variant="title">{member.displayName}</Label>
          <Label variant="note" tone="muted" selectable>
            {member.email}
          </Label>
        </Column>
        <Badge label={t('wallet.vip.tier', { level: member.vipTier })} />
      </Row>
      {member.deletionRequestedAt !== null && (
        <Banner
          look="bad"
          icon="lock-outline"
          title={t('common.refusals.account_locked')}
        />
      )}
      <FigureRow
        figures={[
          {
            label: t('agent.member.confirmed'),
            value: format.number(member.balance.confirmed),
          },
          {
            label: t('agent.member.pending'),
            value: format.number(member.balance.pending),
          },
          {
            label: t('agent.member.lifetime'),
            value: format.number(member.lifetimeCoins),
          },
        ]}
      />
      <View>
        <MenuRow
          icon="earth"
          label={t('agent.member.country')}
          value={useCountryName(member.country)}
          onPress={onChangeCountry}
        />
        <MenuRow
          icon="calendar-outline"
          label={t('agent.member.joined')}
          value={format.date(member.createdAt)}
        />
      </View>
      {member.tickets.length > 0 && (
        <View>
          <SectionTitle title={t('agent.member.tickets')} />
          {member.tickets.map(ticket => (
            <TicketRow
              key={ticket.id}
              ticket={ticket}
              notes={[format.moment(ticket.updatedAt)]}
              onPress={() =>
                navigation.navigate(
                  'AgentTicket',
                  { id: ticket.id },
                  { pop: true },
                )
              }
            />
          ))}
        </View>
      )}
      <SectionTitle title={t('agent.member.ledger')} />
    </Column>
  );
};

const MemberTab: React.FC<MemberTabProps> = ({ ticketId, onChangeCountry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: ticketId };
  const file = useApi(agentRoutes.member, { params });
  return (
    <PagedList
      flush
      query={usePagedApi(agentRoutes.ledger, { params, query: {} })}
      empty={{ icon: 'wallet-outline', title: t('wallet.empty') }}
      header={
        <Loaded compact query={file} rowHeight={220}>
          {member => (
            <MemberSummary member={member} onChangeCountry={onChangeCountry} />
          )}
        </Loaded>
      }
      renderItem={entry => (
        <MenuRow
          icon={SOURCE_ICONS[entry.source]}
          label={entry.title ?? t(`wallet.sources.${entry.source}`)}
          detail={[
            entry.title && t(`wallet.sources.${entry.source}`),
            entry.status !== 'confirmed' &&
              t(`wallet.statuses.${entry.status}`),
            format.moment(entry.createdAt),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={<EntrySum entry={entry} variant="control" />}
        />
      )}
    />
  );
};

export default MemberTab;
