import { LIBRARY_LIMITS as MAX } from '@library/domain/libraryFacts';
import type { UploadedPhoto } from '@library/domain/schemas/libraryDraft';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { TextField } from '../../../components/kit/Fields';
import { Section } from '../../../components/kit/Page';
import { Upload } from '../../../components/kit/Upload';
import { Rows } from '../form/Rows';
import type { Sheet } from '../form/sheet';

export function PhotosPart(): ReactElement {
  const { values, setValues } = useFormikContext<Sheet>();
  const add = (photo: UploadedPhoto): void =>
    void setValues((sheet) => ({ ...sheet, photos: [...sheet.photos, { ...photo, caption: '', alt: '' }] }));
  return (
    <Section title="Photos" about="The first one stands for the library in lists.">
      <Rows<UploadedPhoto> name="photos" noun="photo" max={MAX.photos} ordered>
        {(path, { thumbnailUrl }) => (
          <div className="flex items-start gap-4">
            <img src={thumbnailUrl} alt="" className="aspect-4/3 w-1/3 rounded-lg object-cover" />
            <div className="flex min-w-0 flex-1 flex-col gap-3">
              <TextField name={`${path}.alt`} label="Description" hint="For those who cannot see it." />
              <TextField name={`${path}.caption`} label="Caption" />
            </div>
          </div>
        )}
      </Rows>
      {values.photos.length < MAX.photos && (
        <Upload<UploadedPhoto>
          path="/staff/libraries/photos"
          label="Add a photo"
          hint="It is resized, and its location and camera details are removed."
          accept="image/jpeg,image/png,image/webp"
          onDone={add}
        />
      )}
    </Section>
  );
}
