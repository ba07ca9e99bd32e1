export function AcceptInvitationScreen(): null {
  return null;
}
