import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useLanguage } from '../libs/hooks/useLanguage';
import { radius, space } from '../libs/theme';
import type { TabParams } from '../types/navigation.types';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Touchable from './Touchable';

const ICONS: Record<keyof TabParams, [active: IconName, resting: IconName]> = {
  Home: ['home-variant', 'home-variant-outline'],
  Earn: ['lightning-bolt', 'lightning-bolt-outline'],
  Compete: ['trophy', 'trophy-outline'],
  Wallet: ['wallet', 'wallet-outline'],
  More: ['account-circle', 'account-circle-outline'],
};

const TabBar: React.FC<BottomTabBarProps> = ({
  state,
  descriptors,
  navigation,
  insets,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.page, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const active = index === state.index;
        const tone = active ? 'text' : 'muted';
        const title = t(`common.tabs.${name}`);
        const marked = Boolean(descriptors[route.key]?.options.tabBarBadge);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={marked ? `${title}, ${t('common.unread')}` : title}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View>
              <Icon name={ICONS[name][active ? 0 : 1]} tone={tone} />
              {marked && (
                <View
                  style={[
                    styles.mark,
                    { backgroundColor: colors.brand, borderColor: colors.page },
                  ]}
                />
              )}
            </View>
            <Label
              variant="tab"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {/* textTransform follows the phone's language, which gets a Turkish i wrong. */}
              {title.toLocaleUpperCase(language)}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 2,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    position: 'absolute',
    top: -2,
    end: -4,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});

export default TabBar;
