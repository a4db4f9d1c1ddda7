// SCAFFOLD

export function MeetupDialog(_props: { connectionId: string; meetupId?: string; onClose(): void }) {
  return null;
}
