interface Props {
  shopId: string;
  shopName: string;
}

export default function FavouriteToggle(_props: Props): null {
  return null;
}
