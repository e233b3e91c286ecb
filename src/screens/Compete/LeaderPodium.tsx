import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Leaderboard } from '../../../contract/compete/schemas';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Countdown from '../../components/Countdown';
import Disc from '../../components/Disc';
import Glow from '../../components/Glow';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import { useUnit } from '../../libs/hooks/useUnit';
import { space } from '../../libs/theme';
import Podium from './Podium';
import { nameOfStanding } from './standing-name';

interface LeaderPodiumProps {
  board: Leaderboard;
}

const LeaderPodium: React.FC<LeaderPodiumProps> = ({
  board: { items, resetsAt },
}) => {
  const { t } = useTranslation();
  const unit = useUnit();
  return (
    <Card look="ink" style={styles.hero}>
      <Glow />
      <Column>
        <Label role="heading" variant="heading">
          {t('compete.board.title')}
        </Label>
        {resetsAt ? (
          <Countdown
            until={resetsAt}
            outdates={competeRoutes.leaderboard}
            word={time => t('compete.board.resets', { time })}
          />
        ) : (
          <Label variant="note" tone="muted">
            {t('compete.board.neverResets')}
          </Label>
        )}
      </Column>
      <Podium
        items={items}
        renderAbove={({ name, isMe, rank }) => {
          const shownName = nameOfStanding({ name, isMe }, t);
          return (
            <>
              {rank === 1 && <Icon name="crown" size={22} tone="brand" />}
              <Disc
                name={shownName}
                size={44}
                ground={isMe ? 'brand' : 'white'}
                tone="onBrand"
              />
              <Label
                variant="note"
                weight="semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                ownDirection
              >
                {shownName}
              </Label>
            </>
          );
        }}
        renderInside={({ rank, coins }) => (
          <>
            <Label variant="control" weight="bold" tone="accent">
              {rank}
            </Label>
            <Label weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
              {unit.amount(coins)}
            </Label>
          </>
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ hero: { padding: space.l, gap: space.m } });

export default LeaderPodium;
