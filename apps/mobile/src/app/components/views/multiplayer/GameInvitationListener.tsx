// SCAFFOLD

export function GameInvitationListener() {
  return null;
}
