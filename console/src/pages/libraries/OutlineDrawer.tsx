import type { Outline } from '@library/domain/schemas/library';
import { useState, type ReactElement } from 'react';
import { deleteJson, putJson } from '../../api/http';
import { Button } from '../../components/kit/Button';
import { Confirm, Drawer } from '../../components/kit/Overlays';
import { Answered } from '../../components/kit/States';
import { FilePicker } from '../../components/kit/Upload';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useAnswer';

const PATH = '/staff/libraries/outline';

async function send(file: File): Promise<Outline> {
  const geoJson: object = await new Response(file).json().catch(() => {
    throw new Error(`${file.name} is not a GeoJSON file.`);
  });
  return putJson(PATH, geoJson);
}

function Sketch({ rings }: Outline): ReactElement {
  const narrowing = Math.cos((rings[0]![0]![1] * Math.PI) / 180);
  const shapes = rings.map((ring) => ring.map(([lng, lat]) => [lng * narrowing, -lat]));
  const [across, down] = [0, 1].map((axis) => {
    const values = shapes.flat().map((point) => point[axis]!);
    return { from: Math.min(...values), size: Math.max(...values) - Math.min(...values) };
  });
  return (
    <svg
      role="img"
      aria-label="The region’s outline"
      viewBox={[across!.from, down!.from, across!.size, down!.size].join(' ')}
      className="h-64 w-full overflow-visible rounded-xl bg-parchment fill-tint stroke-accent p-4"
    >
      <path d={shapes.map((shape) => `M${shape.join(' ')}Z`).join('')} vectorEffect="non-scaling-stroke" />
    </svg>
  );
}

export function OutlineDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const outline = useAnswer<Outline>('/libraries/outline');
  const upload = useAction(send, 'The outline is saved.');
  const [removing, setRemoving] = useState(false);
  return (
    <Drawer title="Map outline" onClose={onClose}>
      <p className="text-ink-soft">The app draws your region’s boundary behind the pins when it has no street map.</p>
      <Answered query={outline}>
        {({ rings }) =>
          rings.length > 0 && (
            <>
              <Sketch rings={rings} />
              <Button look="danger" onClick={() => setRemoving(true)}>
                Remove the outline
              </Button>
            </>
          )
        }
      </Answered>
      <FilePicker
        label="Choose a GeoJSON file"
        hint="Polygons in degrees of longitude and latitude"
        accept=".geojson,.json"
        onPick={(file) => upload.mutate(file)}
      />
      {removing && (
        <Confirm
          title="Remove the outline?"
          confirmLabel="Remove"
          onConfirm={() => deleteJson(PATH)}
          done="The outline is removed."
          onClose={() => setRemoving(false)}
        >
          The map will show the pins alone.
        </Confirm>
      )}
    </Drawer>
  );
}
