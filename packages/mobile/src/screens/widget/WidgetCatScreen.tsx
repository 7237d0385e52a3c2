// WidgetCatScreen.

export default function WidgetCatScreen() {
  return null;
}
