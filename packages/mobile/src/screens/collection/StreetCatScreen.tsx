// StreetCatScreen.

export default function StreetCatScreen() {
  return null;
}
