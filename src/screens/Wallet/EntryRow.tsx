import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../../contract/ledger/history';
import Disc from '../../components/Disc';
import { useFormat } from '../../libs/hooks/useFormat';
import type { Format } from '../../libs/utils/format.utils';
import { serverNow } from '../../libs/utils/server-time.utils';
import { SOURCE_ICONS } from './entry-looks';
import EntrySum from './EntrySum';
import { expectedBy } from './expected-by';
import SumRow from './SumRow';

interface EntryRowProps {
  entry: HistoryEntry;
}

/** What the title leaves unsaid. */
const whatOf = (
  { source, status, refId, title }: HistoryEntry,
  t: TFunction,
): string | null => {
  if (status !== 'confirmed') {
    return t(`wallet.statuses.${status}`);
  }
  // These refIds are `<date>:<streak day>` and `ticket:<number>:…`.
  const [, number] = refId.split(':');
  if (number && (source === 'daily' || source === 'support')) {
    return t(`wallet.numbered.${source}`, { number });
  }
  return title && t(`wallet.sources.${source}`);
};

const whenOf = (entry: HistoryEntry, t: TFunction, format: Format): string => {
  const { createdAt } = entry;
  const moment = expectedBy(entry, format);
  if (moment) {
    return t('wallet.usuallyBy', { moment });
  }
  return isSameDay(createdAt, serverNow())
    ? format.time(createdAt)
    : format.day(createdAt);
};

const EntryRow: React.FC<EntryRowProps> = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <SumRow
      picture={<Disc icon={SOURCE_ICONS[entry.source]} />}
      title={entry.title ?? t(`wallet.sources.${entry.source}`)}
      notes={[whatOf(entry, t), whenOf(entry, t, format)]}
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
    >
      <EntrySum entry={entry} variant="control" />
    </SumRow>
  );
};

export default memo(EntryRow);
