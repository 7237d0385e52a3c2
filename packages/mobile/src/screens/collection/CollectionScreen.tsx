// CollectionScreen.

export default function CollectionScreen() {
  return null;
}
