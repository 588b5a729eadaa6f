import * as Picker from 'expo-image-picker';
import { createSettings } from './settings';
import { shrinkPhoto, type Photo } from './shrink-photo';

export type { Photo };
export type PhotoSource = 'camera' | 'gallery';
export type Picked = Photo | 'cancelled' | 'camera_refused' | 'unreadable';

export interface PhotoRequest {
  /** Tells which request a photo answers, should the app be restarted meanwhile. */
  purpose: string;
  sidePx: number;
}

const JPEG_QUALITY = 0.75;

const picking = createSettings<{ purpose: string | null }>({
  name: 'photo-picking',
  version: 1,
  defaults: { purpose: null },
});

async function shrink(result: Promise<unknown>, { sidePx }: PhotoRequest): Promise<Picked> {
  try {
    const uri = ((await result) as Picker.ImagePickerResult | null)?.assets?.[0]?.uri;
    return uri ? await shrinkPhoto(uri, sidePx, JPEG_QUALITY) : 'cancelled';
  } catch (error) {
    console.warn('Could not read the photo', error);
    return 'unreadable';
  } finally {
    picking.setState({ purpose: null });
  }
}

/** Takes or chooses one photo and compresses it. The system's gallery needs no permission. */
export async function pickPhoto(source: PhotoSource, request: PhotoRequest): Promise<Picked> {
  const camera = source === 'camera';
  if (camera && !(await Picker.requestCameraPermissionsAsync()).granted) return 'camera_refused';
  picking.setState({ purpose: request.purpose });
  const launch = camera ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync;
  return shrink(launch({ mediaTypes: 'images' }), request);
}

/** A phone short of memory closes the app while its camera is open. This finds that photo again. */
export async function recoverPhoto(request: PhotoRequest): Promise<Picked> {
  if (picking.getState().purpose !== request.purpose) return 'cancelled';
  return shrink(Picker.getPendingResultAsync(), request);
}
