// NearbyScreen.

export default function NearbyScreen() {
  return null;
}
