import { CaptureScreen } from '../../screens/photos/capture/CaptureScreen';
import { CompareScreen } from '../../screens/photos/compare/CompareScreen';
import { PhotosScreen } from '../../screens/photos/PhotosScreen';
import { PhotoSettingsScreen } from '../../screens/photos/settings/PhotoSettingsScreen';
import { PhotoViewerScreen } from '../../screens/photos/viewer/PhotoViewerScreen';

/** Limits the iOS back swipe to the edge, on screens that have a horizontal gesture. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export const photoTabs = { Photos: PhotosScreen };

export const photoScreens = {
  Capture: CaptureScreen,
  Compare: { screen: CompareScreen, options: EDGE_SWIPE_OPTIONS },
  PhotoSettings: PhotoSettingsScreen,
  PhotoViewer: { screen: PhotoViewerScreen, options: EDGE_SWIPE_OPTIONS },
};
