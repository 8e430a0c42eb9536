export default function MessageEffects(): null {
  return null;
}
