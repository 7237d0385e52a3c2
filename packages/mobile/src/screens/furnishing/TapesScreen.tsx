// TapesScreen.

export default function TapesScreen() {
  return null;
}
