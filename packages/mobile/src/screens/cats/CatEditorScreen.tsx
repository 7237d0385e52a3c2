// CatEditorScreen.

export default function CatEditorScreen() {
  return null;
}
