import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import type { Evidence } from '../../../contract/support/evidence';
import type { LinkedItem } from '../../../contract/support/schemas';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { space } from '../../libs/theme';
import ItemHeading from '../Support/ItemHeading';
import { findingsOf, type Finding } from './findings';
import type { Task } from './task.types';

interface EvidenceCardProps {
  ticket: AgentTicket;
  item: LinkedItem;
  query: UseQueryResult<Evidence>;
  onTask(task: Task): void;
}

const MARK_SIZE = 17;
const MARKS = {
  for: { name: 'check-circle', tone: 'good' },
  against: { name: 'alert-circle', tone: 'bad' },
  neither: { name: 'information', tone: 'muted' },
} as const;

const FindingLine: React.FC<Finding> = ({ weighs, text, value, detail }) => (
  <View accessible>
    <Row>
      <Icon {...MARKS[weighs]} size={MARK_SIZE} />
      <Row fill spread wrap style={styles.line}>
        <Label>{text}</Label>
        <Label variant="note" tone="muted">
          {value}
        </Label>
      </Row>
    </Row>
    {detail ? (
      <Label variant="note" tone="muted" selectable style={styles.detail}>
        {detail}
      </Label>
    ) : null}
  </View>
);

const EvidenceCard: React.FC<EvidenceCardProps> = ({
  ticket,
  item,
  query,
  onTask,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { hairline } = useColors();
  const { reward, creditRoom, withdrawal } = query.data ?? {};
  const owed = (reward && creditRoom?.ticket) ?? 0;
  const codes = [
    item.reference,
    withdrawal?.destination,
    withdrawal?.providerRef,
  ];
  const notes = [
    item.partnerName ?? format.day(item.at),
    ...codes.map(code => (code ? format.leftToRight(code) : undefined)),
  ];
  const button = (
    task: Task,
    label: string,
    look?: 'outline',
  ): React.ReactNode => (
    <Button
      small
      fill
      needsNetwork
      look={look}
      label={label}
      onPress={() => onTask(task)}
    />
  );

  return (
    <Card look="outline">
      <ItemHeading item={item} notes={notes} />
      <Loaded compact query={query} rowHeight={180}>
        {evidence => (
          <Column style={[styles.findings, { borderColor: hairline }]}>
            {findingsOf(evidence, t, format).map((finding, index) => (
              <FindingLine key={index} {...finding} />
            ))}
          </Column>
        )}
      </Loaded>
      {ticket.held && withdrawal && (
        <Row wrap>
          {button('approve', t('agent.approve.action'))}
          {button('decline', t('agent.decline.action'), 'outline')}
        </Row>
      )}
      {owed > 0 && ticket.status !== 'closed' && (
        <Row wrap>
          {button('credit', t('agent.credit.amount', { coins: owed }))}
          {button('wait', t('agent.wait.title'), 'outline')}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  findings: {
    gap: 10,
    paddingTop: 10,
    paddingBottom: space.xs,
    borderTopWidth: 1,
  },
  line: { rowGap: 0 },
  detail: { marginStart: MARK_SIZE + space.s },
});

export default EvidenceCard;
