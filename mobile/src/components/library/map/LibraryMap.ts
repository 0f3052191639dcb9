import { StreetMap } from '../../../device/StreetMap';
import { DrawnMap } from './DrawnMap';

/** The phone's own map where there is one. */
export const LibraryMap = StreetMap ?? DrawnMap;
