// DevicesScreen.

export default function DevicesScreen() {
  return null;
}
