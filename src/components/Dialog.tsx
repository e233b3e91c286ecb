import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '../libs/theme';
import Button, { type ButtonProps } from './Button';
import Label from './Label';
import Overlay from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  /** Shown above the button that closes the dialog. */
  actions: ButtonProps[];
  closeLabel?: string;
  onClose(): void;
}

/** Open while it is rendered. */
const Dialog: React.FC<DialogProps> = ({
  title,
  message,
  actions,
  closeLabel,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      place="center"
      onClose={onClose}
      panelStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Label role="heading" variant="title" center>
          {title}
        </Label>
        <Label tone="muted" center style={styles.message}>
          {message}
        </Label>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
        <Button
          look={
            actions.every(({ look }) => look === 'outline') ? 'main' : 'outline'
          }
          label={closeLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: radius.xl, marginBottom: space.xxl },
  content: { gap: space.s, padding: space.xxl },
  message: { marginBottom: space.m },
});

export default Dialog;
