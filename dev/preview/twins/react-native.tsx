// react-native-web, plus what it leaves out: the system's text size, and text that shrinks to fit.
import { useLayoutEffect, useRef } from 'react';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebDimensions,
  type ScaledSize,
  type TextInputProps,
  type TextProps,
  type TextStyle,
} from 'react-native-web';

export * from 'react-native-web';

const { fontScale = 1 } = window as { fontScale?: number };
// A phone shrinks further, but by then the words need changing.
const SMALLEST_FONT = 9;

export const useWindowDimensions = (): ScaledSize => ({
  ...useWebDimensions(),
  fontScale,
});

const scaledType = ({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps): TextStyle => {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
};

const shrinkToFit = (element: HTMLElement, fontSize: number): void => {
  const words = document.createRange();
  words.selectNodeContents(element);
  Object.assign(element.style, { fontSize: `${fontSize}px`, width: '' });
  const needed = words.getBoundingClientRect().width;
  const room = element.getBoundingClientRect().width;
  if (needed > room + 0.01) {
    // The box keeps asking for its full width, as on a phone.
    element.style.width = `${needed}px`;
    element.style.fontSize = `${Math.max(SMALLEST_FONT, (fontSize * (room - 0.5)) / needed)}px`;
  }
};

const FittedText: React.FC<TextProps> = props => {
  const text = useRef<WebText & HTMLElement>(null);
  const type = scaledType(props);
  const fit = (): void => {
    if (text.current && type.fontSize) {
      shrinkToFit(text.current, type.fontSize);
    }
  };
  useLayoutEffect(() => {
    document.fonts.ready.then(fit);
  });
  return (
    <WebText
      {...props}
      ref={text}
      onLayout={fit}
      style={[styles.text, props.style, type]}
    />
  );
};

export const Text: React.FC<TextProps> = props =>
  props.adjustsFontSizeToFit ? (
    <FittedText {...props} />
  ) : (
    <WebText {...props} style={[styles.text, props.style, scaledType(props)]} />
  );

const ScaledInput: React.FC<TextInputProps> = props => (
  <WebTextInput {...props} style={[props.style, scaledType(props)]} />
);

export const TextInput = Object.assign(ScaledInput, {
  State: WebTextInput.State,
});

// A phone squeezes text below the width of its longest word.
const styles = StyleSheet.create({ text: { minWidth: 0, maxWidth: '100%' } });
