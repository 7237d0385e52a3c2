// DecorateScreen.

export default function DecorateScreen() {
  return null;
}
