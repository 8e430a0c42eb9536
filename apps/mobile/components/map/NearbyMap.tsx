export default function NearbyMap(): null {
  return null;
}
