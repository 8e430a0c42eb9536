export default function NextPickup(): null {
  return null;
}
