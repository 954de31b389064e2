/** React Native has it, but its types leave it out. */
declare const performance: { now(): number };

declare module '*.jpg' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
