// LivingRoomScreen.

export default function LivingRoomScreen() {
  return null;
}
