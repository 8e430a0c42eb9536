import type { ExpoConfig } from 'expo/config';
import en from './assets/store-text/en.json';

const BRAND_GREEN = '#296C24';
const APP_ID = process.env.APP_ID ?? 'app.foodrescue.mobile';

const typefaces = [
  { name: 'Epilogue', folder: 'epilogue', cuts: ['700Bold', '800ExtraBold'] },
  { name: 'Be Vietnam Pro', folder: 'be-vietnam-pro', cuts: ['400Regular', '600SemiBold'] },
  { name: 'Noto Sans JP', folder: 'noto-sans-jp', cuts: ['400Regular', '700Bold'] },
];

// Each is linked as a family with weights, so `font-semibold` picks the right cut.
const fonts = typefaces.map(({ name, folder, cuts }) => ({
  fontFamily: name,
  fontDefinitions: cuts.map((cut) => ({
    path: require.resolve(
      `@expo-google-fonts/${folder}/${cut}/${name.replaceAll(' ', '')}_${cut}.ttf`,
    ),
    weight: Number.parseInt(cut, 10),
  })),
}));
const fontFiles = fonts.flatMap((font) => font.fontDefinitions.map((cut) => cut.path));

const config: ExpoConfig = {
  name: 'Food Rescue',
  slug: 'food-rescue',
  scheme: 'foodrescue',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './assets/store-text/en.json', ja: './assets/store-text/ja.json' },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    // A backup would carry saved tickets to another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_GREEN },
    blockedPermissions: ['android.permission.WRITE_SETTINGS'],
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/icon.png' },
  extra: { apiUrl: process.env.API_URL },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    'expo-asset',
    'expo-background-task',
    'expo-brightness',
    'expo-dev-client',
    'expo-file-system',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-task-manager',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-font', { ios: { fonts: fontFiles }, android: { fonts } }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_GREEN }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_GREEN },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
