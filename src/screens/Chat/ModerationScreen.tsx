import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import ModerationLog from './ModerationLog';
import MutedList from './MutedList';
import ReportList from './ReportList';

const SEGMENTS = ['reports', 'muted', 'log'] as const;

const ModerationScreen: React.FC = () => {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('reports');
  return (
    <Screen title={t('chat.moderation')}>
      <Segments
        options={SEGMENTS.map(value => ({
          value,
          label: t(`chat.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'reports' && <ReportList />}
      {segment === 'muted' && <MutedList />}
      {segment === 'log' && <ModerationLog />}
    </Screen>
  );
};

export default ModerationScreen;
