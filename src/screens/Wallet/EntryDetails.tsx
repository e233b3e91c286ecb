import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type {
  EntryStory,
  HistoryEntry,
} from '../../../contract/ledger/history';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import EventTrail from '../../components/EventTrail';
import FactCard from '../../components/FactCard';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import SectionTitle from '../../components/SectionTitle';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { SOURCE_ICONS } from './entry-looks';
import EntrySum from './EntrySum';
import { expectedBy } from './expected-by';

interface EntryDetailsProps {
  entry: HistoryEntry;
  /** What the history does not hold. */
  story: UseQueryResult<EntryStory>;
}

const EntryDetails: React.FC<EntryDetailsProps> = ({ entry, story }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const { source, status, expectedAt } = entry;
  const moment = expectedBy(entry, format);
  const sourceName = t(`wallet.sources.${source}`);

  return (
    <>
      <Column align="center" gap="xs">
        <Disc icon={SOURCE_ICONS[source]} size={64} />
        <EntrySum entry={entry} variant="balance" />
        <Label variant="body" weight="semibold" center>
          {entry.title ?? sourceName}
        </Label>
      </Column>
      {expectedAt && (
        <Banner
          icon="clock-outline"
          title={t('wallet.entry.waiting')}
          detail={
            moment
              ? t('wallet.entry.expected', { moment })
              : t('wallet.entry.late')
          }
        />
      )}
      {status === 'reversed' && (
        <Banner
          look="bad"
          icon="undo-variant"
          title={t('wallet.entry.reversed')}
          detail={t('wallet.entry.reversedDetail')}
        />
      )}
      <FactCard
        facts={[
          // A debit is confirmed at once, which would read as if its request were paid.
          {
            label: t('wallet.status'),
            value: entry.coins < 0 ? null : t(`wallet.statuses.${status}`),
          },
          { label: t('wallet.source'), value: sourceName },
          {
            label: t('wallet.entry.partner'),
            value: story.data?.partnerName ?? null,
          },
          {
            label: t('wallet.entry.worth'),
            value: unit.other(Math.abs(entry.coins)),
          },
        ]}
      />
      <SectionTitle title={t('wallet.timeline')} />
      <Loaded compact query={story}>
        {({ changes }) => (
          <EventTrail
            events={changes.map(change => ({
              title: t(`wallet.changes.${change.reason}`),
              detail: unit.worded(Math.abs(change.coins)),
              at: change.at,
              bad: change.status === 'reversed',
            }))}
          />
        )}
      </Loaded>
    </>
  );
};

export default EntryDetails;
