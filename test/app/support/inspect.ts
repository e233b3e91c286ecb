import { screen } from '@testing-library/react-native/pure';
import { FlatList, Modal, ScrollView } from 'react-native';
import { REPLY_VARIABLES } from '../../../contract/support/rules';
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

/** React Native objects to a list inside a scroll view, but Jest's scroll view hides that. */
const nestedLists = () =>
  screen
    .UNSAFE_queryAllByType(FlatList)
    .map(ancestry)
    .filter(
      line =>
        line.find(({ type }) => type === ScrollView || type === Modal)?.type ===
        ScrollView,
    )
    .map(line => ({
      nestedList: line
        .flatMap(({ type }) => type.name || [])
        .slice(0, 16)
        .join(' < '),
    }));

export const faultsOnShow = () => [...faultyTexts(), ...nestedLists()];

/** Equal for the rows of one list, and different for controls that run different code. */
export const kindOf = control =>
  [
    control.props.role === 'tab' && stringsIn(control).map(({ text }) => text),
    ...ancestry(control).map(({ type, props }) => [type.name, props.onPress]),
  ].join();
