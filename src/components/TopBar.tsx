import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Mark from '../../assets/logos/mark.svg';
import { useColors } from '../libs/hooks/useColors';
import { TOUCH_TARGET } from '../libs/theme';
import IconButton, { type IconButtonProps } from './IconButton';
import Label from './Label';

export interface TopBarProps {
  title: string;
  /** One of the five tabs: the mark takes the back button's place, and the action is Settings unless given. */
  tab?: boolean;
  action?: IconButtonProps;
}

const TopBar: React.FC<TopBarProps> = ({ title, tab, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings: IconButtonProps = {
    icon: 'cog-outline',
    label: t('common.settings'),
    onPress: () => navigation.navigate('Settings'),
  };
  const shownAction = action ?? (tab ? openSettings : undefined);
  return (
    <View style={[styles.bar, { borderColor: useColors().hairline }]}>
      <View style={styles.slot}>
        {tab || !navigation.canGoBack() ? (
          <Mark width={26} height={26} aria-hidden />
        ) : (
          <IconButton
            icon="chevron-left"
            size={32}
            tone="text"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Label
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        center
        fill
      >
        {title}
      </Label>
      <View style={styles.slot}>
        {shownAction && <IconButton {...shownAction} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
  },
  slot: { width: TOUCH_TARGET, alignItems: 'center' },
});

export default TopBar;
