export default function ShopSwitcher(): null {
  return null;
}
