// PartialDayNote.

export default function PartialDayNote() {
  return null;
}
