export default function CounterEffects(): null {
  return null;
}
