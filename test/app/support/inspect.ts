import { screen } from '@testing-library/react-native/pure';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  Switch,
  TextInput,
} from 'react-native';
import { REPLY_VARIABLES } from '../../../contract/support/rules';
import Overlay from '../../../src/components/Overlay';
import english from '../../../src/libs/i18n/locales/en.json';

// A saved reply shows the agent the blanks that are left to fill.
const PLACEHOLDER = `{{(?!(${REPLY_VARIABLES.join('|')})}})`;
const UNFINISHED_TEXT = new RegExp(
  `\\b(${Object.keys(english).join('|')})\\.[a-z]|${PLACEHOLDER}|\\b(undefined|null|NaN)\\b|\\[object`,
);

const stringsIn = (node, insideText = false) =>
  typeof node === 'string'
    ? [{ text: node, insideText }]
    : node.children.flatMap(child =>
        stringsIn(child, insideText || node.type === 'Text'),
      );

/** Keys and placeholders shown as text, and text outside `<Text>`, which only a browser allows. */
const faultyTexts = () =>
  stringsIn(screen.UNSAFE_root).filter(
    ({ text, insideText }) => !insideText || UNFINISHED_TEXT.test(text),
  );

const ancestry = node => (node ? [node, ...ancestry(node.parent)] : []);

const placeOf = node =>
  ancestry(node)
    .flatMap(({ type }) => type.name || [])
    .slice(0, 16)
    .join(' < ');

/** React Native objects to a list inside a scroll view, but Jest's scroll view hides that. */
const nestedLists = () =>
  screen
    .UNSAFE_queryAllByType(FlatList)
    .map(ancestry)
    .filter(
      line =>
        line.find(({ type }) => type === ScrollView || type === Overlay)
          ?.type === ScrollView,
    )
    .map(([list]) => ({ nestedList: placeOf(list) }));

/** A scroll view spends the first tap on closing the keyboard, also a tap in a sheet that it renders. */
const swallowedTaps = () =>
  screen
    .UNSAFE_queryAllByType(TextInput)
    .flatMap(ancestry)
    .filter(
      ({ type, props }) =>
        type === ScrollView && !props.keyboardShouldPersistTaps,
    )
    .map(scroller => ({ swallowsTaps: placeOf(scroller) }));

const isHost = ({ type }) => typeof type === 'string';
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

/** On a phone, an absolute view's 100% leaves out its parent's padding. */
const shortFills = () =>
  screen.UNSAFE_root.findAll(
    node =>
      isHost(node) &&
      styleOf(node).position === 'absolute' &&
      styleOf(node).width === '100%',
  )
    .filter(node =>
      Object.keys(styleOf(ancestry(node.parent).find(isHost))).some(name =>
        name.startsWith('padding'),
      ),
    )
    .map(node => ({ shortFill: placeOf(node) }));

const unnamedSwitches = () =>
  screen
    .UNSAFE_queryAllByType(Switch)
    .filter(({ props }) => !props.accessibilityLabel)
    .map(node => ({ unnamedSwitch: placeOf(node) }));

export const faultsOnShow = () => [
  ...faultyTexts(),
  ...nestedLists(),
  ...swallowedTaps(),
  ...shortFills(),
  ...unnamedSwitches(),
];

/** Equal for the rows of one list, and different for controls that run different code. */
export const kindOf = control =>
  [
    control.props.accessibilityState?.selected !== undefined &&
      stringsIn(control).map(({ text }) => text),
    ...ancestry(control).map(({ type, props }) => [type.name, props.onPress]),
  ].join();
