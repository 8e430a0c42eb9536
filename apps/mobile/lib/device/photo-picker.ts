import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], base64: true, quality: 0.7 };

/** Gives no photo when the picker was closed or the camera is not allowed. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<{ base64?: string | null; isDenied?: boolean }> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { isDenied: true };
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(
    OPTIONS,
  );
  return { base64: assets?.[0]?.base64 };
}
