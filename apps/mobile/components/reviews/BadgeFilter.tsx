export default function BadgeFilter(): null {
  return null;
}
