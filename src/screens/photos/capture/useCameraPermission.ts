import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermissionStatus } from '../../../services/photos/Camera';
import { requestCameraPermission } from '../../../store/photos/vaultThunks';

/** Asks once per mount. A visit to the system settings locks the vault, which remounts the caller. */
export function useCameraPermission(): CameraPermissionStatus {
  const dispatch = useAppDispatch();
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState(() => cameraPermission.getStatus());

  useEffect(() => {
    if (status === 'undetermined') {
      dispatch(requestCameraPermission()).then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }
  }, [dispatch, status]);

  return status;
}
