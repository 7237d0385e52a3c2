// PocketCheckScreen.

export default function PocketCheckScreen() {
  return null;
}
