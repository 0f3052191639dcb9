/** The cloth, foil and label colours of drawn covers. They are the same in both themes, as a real cover would be. */
export const BINDINGS = [
  { cloth: '#7B1E22', foil: '#E9C77B', label: '#F7EEDC' },
  { cloth: '#1F3A5F', foil: '#E3C887', label: '#F2EDE0' },
  { cloth: '#24513F', foil: '#E5D08F', label: '#F3EFDD' },
  { cloth: '#4A2C52', foil: '#E8C9A0', label: '#F5ECE4' },
  { cloth: '#9A4A1C', foil: '#FBE7BE', label: '#FBF1DE' },
  { cloth: '#15525C', foil: '#F0D9A4', label: '#EEF1E6' },
  { cloth: '#2E2B29', foil: '#D9B567', label: '#F1E9D8' },
  { cloth: '#565A24', foil: '#F4E6B2', label: '#F7F2DC' },
  { cloth: '#86304B', foil: '#F5D9B8', label: '#FAEEE6' },
  { cloth: '#39456B', foil: '#F0D3B0', label: '#F3EFE8' },
] as const;
