declare module '*.svg' {
  const Picture: import('react').FC<import('react-native-svg').SvgProps>;
  export default Picture;
}
