/** On the web a screen that uses gestures brings its own root, which keeps the library out of the first download. */
export { View as GestureRoot } from 'react-native';
