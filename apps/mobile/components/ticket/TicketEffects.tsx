export default function TicketEffects(): null {
  return null;
}
