interface Props {
  onPicked: () => void;
}

export default function AreaPicker(_props: Props): null {
  return null;
}
