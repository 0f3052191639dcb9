import createIconSet from '@expo/vector-icons/createIconSet';

/** The built web app loads only the icons that it shows, which `scripts/build/icons.ts` picks out. */
export const IconSet: unknown = __DEV__
  ? require('@expo/vector-icons/Ionicons').default
  : createIconSet(require('../generated/icons.json'), 'icons', require('../generated/icons.ttf'));
