// Metro turns an imported .svg file into a component.
export { Svg as default } from 'react-native-svg';
