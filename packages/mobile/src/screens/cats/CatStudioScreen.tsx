// CatStudioScreen.

export default function CatStudioScreen() {
  return null;
}
