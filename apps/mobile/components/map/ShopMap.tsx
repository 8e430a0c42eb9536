interface Props {
  lat: number;
  lng: number;
  name: string;
}

export default function ShopMap(_props: Props): null {
  return null;
}
