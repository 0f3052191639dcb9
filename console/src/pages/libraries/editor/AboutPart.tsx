import type { ReactElement } from 'react';
import { FieldRow, TextField } from '../../../components/kit/Fields';
import { Section } from '../../../components/kit/Page';
import { useRegion } from '../../../hooks/useRegion';
import { RichTextField } from '../form/fields';

export function AboutPart(): ReactElement {
  return (
    <>
      <Section title="Welcome">
        <FieldRow>
          <TextField name="name" label="Name" required />
          <TextField name="code" label="Branch code" hint="As in your catalogue files." />
        </FieldRow>
        <RichTextField name="intro" label="Introduction" rows={8} />
        <RichTextField name="joining" label="How to join and borrow" />
      </Section>
      <Section title="Contact">
        <FieldRow>
          <TextField name="phone" label="Phone" type="tel" />
          <TextField name="email" label="E-mail" type="email" />
        </FieldRow>
        <TextField name="website" label="Website" type="url" placeholder="https://" />
      </Section>
      <Section title="Getting there">
        <TextField name="address" label="Address" />
        <FieldRow>
          <TextField name="area" label="Town or district" />
          <TextField name="timeZone" label="Time zone" placeholder={useRegion()?.timeZone} />
        </FieldRow>
        <FieldRow>
          <TextField name="lat" label="Latitude" type="number" step="any" hint="Leave both empty for no pin." />
          <TextField name="lng" label="Longitude" type="number" step="any" hint="West is negative." />
        </FieldRow>
        <RichTextField name="transit" label="Public transport" />
        <RichTextField name="parking" label="Parking" />
      </Section>
    </>
  );
}
