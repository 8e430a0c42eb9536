export default function LastCallStrip(): null {
  return null;
}
