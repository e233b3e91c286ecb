import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { countCharacters } from '../../contract/common';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useColors } from '../libs/hooks/useColors';
import { useFormat } from '../libs/hooks/useFormat';
import { useDirection } from '../libs/hooks/useLanguage';
import { useTypeStyle } from '../libs/hooks/useTypeStyle';
import { TOUCH_TARGET, radius, space } from '../libs/theme';
import Column from './Column';
import IconButton from './IconButton';
import Label from './Label';
import Row from './Row';

interface ComposerProps {
  value: string;
  onChange(text: string): void;
  onSend(): void;
  placeholder: string;
  /** In code points. Longer text is kept, but cannot be sent. */
  limit: number;
  /** Neither typing nor sending. */
  disabled?: boolean;
  busy?: boolean;
  /** Something besides text is ready to go, such as an image. */
  hasAttachment?: boolean;
  /** Shown before the input. */
  children?: React.ReactNode;
}

const COUNTER_FROM = 0.8;

const Composer: React.FC<ComposerProps> = ({
  value,
  onChange,
  onSend,
  placeholder,
  limit,
  disabled,
  busy,
  hasAttachment,
  children,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const length = countCharacters(value.trim());
  const tooLong = length > limit;
  const fault = tooLong && t('common.refusals.too_long', { max: limit });
  useAnnouncement(fault);
  return (
    <Column gap="xs">
      {length >= limit * COUNTER_FROM && (
        <Row>
          <Label variant="note" tone="bad" fill>
            {fault}
          </Label>
          <Label variant="note" tone={tooLong ? 'bad' : 'muted'} tabular>
            {format.leftToRight(
              `${format.number(length)}/${format.number(limit)}`,
            )}
          </Label>
        </Row>
      )}
      <Row style={styles.row}>
        {children}
        <TextInput
          multiline
          aria-label={placeholder}
          aria-disabled={disabled}
          editable={!disabled}
          value={value}
          onChangeText={onChange}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          style={[
            styles.input,
            useDirection() === 'rtl' && styles.rtl,
            useTypeStyle('control', 'regular'),
            { color: colors.text, backgroundColor: colors.card },
            disabled && styles.disabled,
          ]}
        />
        <IconButton
          icon="arrow-up"
          tone="onButton"
          ground="button"
          label={t('common.send')}
          busy={busy}
          disabled={disabled || tooLong || (length === 0 && !hasAttachment)}
          onPress={onSend}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.l,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.xl,
  },
  rtl: { textAlign: 'right' },
  disabled: { opacity: 0.5 },
});

export default Composer;
