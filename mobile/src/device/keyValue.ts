/** Small records that outlive a launch. Not for secrets. */
export { default as keyValue } from '@react-native-async-storage/async-storage';
