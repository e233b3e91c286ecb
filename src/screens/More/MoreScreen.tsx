import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Body from '../../components/Body';
import MenuRow from '../../components/MenuRow';
import Screen from '../../components/Screen';
import { useMe } from '../../libs/hooks/useMe';
import type { TabProps } from '../../types/navigation.types';
import SignOutDialog from '../Settings/SignOutDialog';
import { useUnreadTickets } from '../Support/useUnreadTickets';
import Profile from './Profile';

const STAFF_LINKS = {
  member: [],
  agent: [['AgentQueue', 'headset', 'accounts.more.agentQueue']],
  moderator: [['ChatReports', 'flag-outline', 'accounts.more.chatReports']],
} as const;

const LINKS = [
  ['MySurveys', 'clipboard-text-outline', 'accounts.more.mySurveys'],
  [
    'SurveyProfile',
    'card-account-details-outline',
    'accounts.more.surveyProfile',
  ],
  ['MyOffers', 'tag-outline', 'accounts.more.myOffers'],
  ['Requests', 'gift-outline', 'accounts.more.requests'],
  ['Chat', 'forum-outline', 'accounts.more.chat'],
  ['Tickets', 'lifebuoy', 'accounts.more.support'],
  ['Settings', 'cog-outline', 'common.settings'],
] as const;

const MoreScreen: React.FC<TabProps<'More'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const me = useMe(member => member);
  const unread = useUnreadTickets();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen tab title={t('common.tabs.More')}>
      {me && (
        <Body gap="l">
          <Profile me={me} />
          <View>
            {[...STAFF_LINKS[me.role], ...LINKS].map(
              ([screen, icon, label]) => (
                <MenuRow
                  key={screen}
                  icon={icon}
                  label={t(label)}
                  trailing={
                    screen === 'Tickets' && unread > 0 ? (
                      <Badge
                        look="brand"
                        label={t('accounts.more.unread', { count: unread })}
                      />
                    ) : undefined
                  }
                  onPress={() => navigation.navigate(screen)}
                />
              ),
            )}
            <MenuRow
              icon="logout"
              label={t('accounts.settings.signOut')}
              trailing={null}
              onPress={() => setLeaving(true)}
            />
          </View>
          {leaving && <SignOutDialog onClose={() => setLeaving(false)} />}
        </Body>
      )}
    </Screen>
  );
};

export default MoreScreen;
