// CatProfileScreen.

export default function CatProfileScreen() {
  return null;
}
