import { ACCESS_FACTS, ACCESS_LABELS } from '@library/domain/libraryFacts';
import type { ComponentType } from 'react';
import { AboutPart } from './AboutPart';
import { FacilitiesPart, FloorsPart } from './FacilitiesPart';
import { HoursPart } from './HoursPart';
import { NewsPart } from './NewsPart';
import { PhotosPart } from './PhotosPart';

export interface Part {
  title: string;
  Fields: ComponentType;
  /** The paths of the sheet that it edits, with their names. */
  labels: Record<string, string>;
}

export const PARTS: Part[] = [
  {
    title: 'About',
    Fields: AboutPart,
    labels: {
      name: 'Name',
      code: 'Branch code',
      intro: 'Introduction',
      joining: 'How to join and borrow',
      phone: 'Phone',
      email: 'E-mail',
      website: 'Website',
      address: 'Address',
      area: 'Town or district',
      timeZone: 'Time zone',
      lat: 'Latitude',
      lng: 'Longitude',
      transit: 'Public transport',
      parking: 'Parking',
    },
  },
  {
    title: 'Hours',
    Fields: HoursPart,
    labels: {
      'hours.listed': 'Has regular hours',
      'hours.week': 'The usual week',
      'hours.text': 'Hours in words',
      'hours.followsHolidays': 'Closed on holidays',
      'hours.exceptions': 'Closures and special openings',
      'hours.closures': 'Recurring closures',
      'hours.seasons': 'Seasons',
    },
  },
  { title: 'Photos', Fields: PhotosPart, labels: { photos: 'Photos' } },
  { title: 'News', Fields: NewsPart, labels: { notices: 'Notices', events: 'Events' } },
  {
    title: 'Facilities',
    Fields: FacilitiesPart,
    labels: {
      ...Object.fromEntries(ACCESS_FACTS.map((fact) => [`access.${fact}`, ACCESS_LABELS[fact]])),
      accessNote: 'More about access',
      services: 'Services',
    },
  },
  { title: 'Floors', Fields: FloorsPart, labels: { floors: 'Floor guide' } },
];

/** The name that a part has for a field, or for the list that the field is in. */
const labelIn = ({ labels }: Part, field: string): string | undefined =>
  Object.entries(labels).find(([path]) => `${field}.`.startsWith(`${path}.`))?.[1];

export const partWith = (field: string): Part | undefined => PARTS.find((part) => labelIn(part, field));
export const labelOf = (field: string): string => PARTS.map((part) => labelIn(part, field)).find(Boolean) ?? field;
