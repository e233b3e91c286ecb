import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  addToastLayer,
  dismissToast,
  useToastStore,
  type ToastContent,
} from '../libs/stores/toast.store';
import { palettes, space, type Tone } from '../libs/theme';
import Card from './Card';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Row from './Row';
import TextLink from './TextLink';

const ICONS: Record<ToastContent['kind'], { name: IconName; tone: Tone }> = {
  success: { name: 'check-circle', tone: 'good' },
  error: { name: 'alert-circle', tone: 'bad' },
  info: { name: 'bell', tone: 'brand' },
};

const renderToast = ({
  isVisible,
  hide,
  props: { kind, title, body, action },
}: ToastConfigParams<ToastContent>): React.ReactNode =>
  isVisible && (
    <View style={styles.frame}>
      <Card look="ink" role="alert" style={styles.card}>
        <Row gap="m">
          <Icon {...ICONS[kind]} size={22} />
          <Column fill>
            <Label weight="semibold">{title}</Label>
            {body ? (
              <Label variant="note" tone="muted" numberOfLines={2}>
                {body}
              </Label>
            ) : null}
          </Column>
          {action && (
            <TextLink
              label={action.label}
              onPress={() => {
                hide();
                action.run();
              }}
            />
          )}
        </Row>
      </Card>
    </View>
  );

const config: ToastConfig = { sayworth: renderToast, success: () => null };

// Below the top bar, so that Back and the screen's action stay in reach.
const TOP_OFFSET = 60;

/** The toast moves to whichever of these is on top, so no sheet covers it or closes with it. */
const Toasts: React.FC = () => {
  const layer = useId();
  const topOffset = useSafeAreaInsets().top + TOP_OFFSET;
  const shown = useToastStore(({ current, layers }) =>
    layers.at(-1) === layer ? current : undefined,
  );

  useEffect(() => addToastLayer(layer), [layer]);
  useEffect(() => {
    if (shown) {
      Toast.show({
        type: 'sayworth',
        props: shown,
        visibilityTime: shown.endsAt - Date.now(),
        onHide: dismissToast,
      });
    }
  }, [shown]);

  return shown && <Toast config={config} topOffset={topOffset} />;
};

const styles = StyleSheet.create({
  frame: { width: '100%', paddingHorizontal: space.l },
  card: { borderWidth: 1, borderColor: palettes.dark.track },
});

export default Toasts;
