// Whether an armed alarm will ring with the phone locked.

export default function PocketNotice({ place }: { place: 'list' | 'editor' }) {
  return place && null;
}
