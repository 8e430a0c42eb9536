export default function ImpactPanel(): null {
  return null;
}
