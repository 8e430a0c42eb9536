import { readScan } from '@food-rescue/core/rules/ticket';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notice from '@/components/shared/Notice';
import { prepareQrReader } from '@/lib/device/qr-reader';

/** A QR counts as new once it has been out of view this long. */
const OUT_OF_VIEW_MS = 3000;

interface Props {
  /** The camera keeps running while paused, so that it is ready for the next customer. */
  paused: boolean;
  onCode: (code: string) => void;
  onUnavailable: () => void;
}

export default function Scanner({ paused, onCode, onUnavailable }: Props): ReactElement {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const [isForeign, setForeign] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrReader()]).then(
      ([{ granted }]) => (granted ? setReady(true) : giveUp()),
      () => giveUp(),
    );
  }, []);

  // On the web, expo-camera keeps calling the first handler that it was given.
  const latest = useRef({ paused, onCode });
  useEffect(() => {
    latest.current = { paused, onCode };
  });
  const last = useRef({ data: '', seenAt: 0 });
  const read = ({ data }: { data: string }): void => {
    const isRepeat = data === last.current.data && Date.now() - last.current.seenAt < OUT_OF_VIEW_MS;
    if (latest.current.paused && !isRepeat) return;
    last.current = { data, seenAt: Date.now() };
    if (isRepeat) return;
    const isTicket = readScan(data)?.secret !== undefined;
    setForeign(!isTicket);
    if (isTicket) latest.current.onCode(data);
  };

  return (
    <View className="grow gap-3">
      <View className="min-h-64 grow overflow-hidden rounded-card bg-ink">
        {ready && (
          <CameraView
            style={{ flex: 1 }}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={read}
            onMountError={onUnavailable}
          />
        )}
      </View>
      <Notice
        tone={isForeign ? 'crust' : 'neutral'}
        icon="qr-code-scanner"
        message={t(isForeign ? 'counter.foreignQr' : 'counter.aim')}
      />
    </View>
  );
}
