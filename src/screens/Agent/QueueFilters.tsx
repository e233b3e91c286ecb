import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES, LANGUAGE_NAMES } from '../../../contract/languages';
import {
  queueStatusSchema,
  type Desk,
  type QueueFilter,
} from '../../../contract/support/agent-schemas';
import { categorySchema } from '../../../contract/support/schemas';
import Button from '../../components/Button';
import ChipField from '../../components/ChipField';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import { space } from '../../libs/theme';

interface QueueFiltersProps {
  filter: QueueFilter;
  onChange(changes: Partial<QueueFilter>): void;
  languageNames?: Desk['languageNames'];
}

const QueueFilters: React.FC<QueueFiltersProps> = ({
  filter,
  onChange,
  languageNames = LANGUAGE_NAMES,
}) => {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const closeSheet = (): void => setSheetOpen(false);
  const narrowedTo = [
    filter.status !== 'open' && t(`support.statuses.${filter.status}`),
    filter.language && languageNames[filter.language],
  ].filter(Boolean);

  return (
    <>
      <Row gap="l" style={styles.bar}>
        <View style={styles.topics}>
          <Chips
            value={filter.category}
            onChange={category => onChange({ category })}
            options={[
              { value: undefined, label: t('agent.queue.allTopics') },
              ...categorySchema.options.map(value => ({
                value,
                label: t(`support.categories.${value}`),
              })),
            ]}
          />
        </View>
        <IconButton
          icon="tune-variant"
          size={20}
          tone={narrowedTo.length > 0 ? 'accent' : 'muted'}
          label={t('wallet.filter')}
          onPress={() => setSheetOpen(true)}
        />
      </Row>
      {narrowedTo.length > 0 && (
        <SectionTitle
          title={narrowedTo.join(' · ')}
          link={{
            label: t('agent.queue.reset'),
            onPress: () => onChange({ status: 'open', language: undefined }),
          }}
        />
      )}
      {sheetOpen && (
        <Sheet
          title={t('wallet.filter')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <ChipField
            label={t('wallet.status')}
            value={filter.status}
            // A reply takes its ticket, so little but open tickets is unassigned.
            onChange={status =>
              onChange(
                filter.view === 'unassigned'
                  ? { status, view: 'all' }
                  : { status },
              )
            }
            options={queueStatusSchema.options.map(value => ({
              value,
              label: t(`support.statuses.${value}`),
            }))}
          />
          <ChipField
            label={t('agent.queue.language')}
            value={filter.language}
            onChange={language => onChange({ language })}
            options={[
              { value: undefined, label: t('wallet.all') },
              ...LANGUAGES.map(value => ({
                value,
                label: languageNames[value],
              })),
            ]}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { marginEnd: -space.m, marginVertical: -space.xs },
  topics: { flex: 1 },
});

export default QueueFilters;
