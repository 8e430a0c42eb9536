import { ticketQr, type Scan } from '@food-rescue/core/rules/ticket';
import { useFocusEffect } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Text from '@/components/shared/Text';
import { keepScreenLit } from '@/lib/device/lit-screen';

const CORNERS = [
  'left-0 top-0 rounded-tl-tile border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-tile border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-tile border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-tile border-b-[3px] border-r-[3px]',
];
const TALL_SCREEN = 760;

export default memo(function TicketCode({ code, secret }: Required<Scan>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  useFocusEffect(keepScreenLit);
  return (
    <View className="items-center gap-2 px-4 pb-3 pt-1">
      <View accessible role="img" aria-label={t('handover.qr')} className="p-5">
        {CORNERS.map((corner) => (
          <View key={corner} className={`absolute h-6 w-6 border-leaf ${corner}`} />
        ))}
        <QRCode value={ticketQr({ code, secret })} size={height < TALL_SCREEN ? 145 : 203} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('handover.spokenCode', { digits: [...code].join(' ') })}
        className="w-full max-w-[300px] flex-row gap-1.5"
      >
        {[...code].map((digit, place) => (
          <View
            key={place}
            className={`flex-1 items-center rounded-tile bg-leaf-wash pb-1 pt-2 ${place === 3 ? 'ml-2' : ''}`}
          >
            <Text variant="display" color="leaf-deep" maxFontSizeMultiplier={1.5}>
              {digit}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label" accessibilityLanguage="ja" className="text-center">
        {t('handover.forClerk')}
      </Text>
    </View>
  );
});
