import type { Point } from '@library/domain/distance';
import type { Camera, Size } from '@library/domain/mapView';

export interface Pin extends Point {
  id: string;
  name: string;
}

/** What the phone's own map and the drawn one both take. */
export interface MapProps {
  pins: Pin[];
  size: Size;
  /** Where to look. The user moves the map from there, until another is given. */
  camera: Camera;
  position: Point | null;
  chosenIds: string[];
  /** The pins under a tap, of which there are several where they overlap. Without it the map is a still picture. */
  onChoose?: (ids: string[]) => void;
}
