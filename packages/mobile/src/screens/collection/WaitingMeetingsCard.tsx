// WaitingMeetingsCard.

export default function WaitingMeetingsCard() {
  return null;
}
