import { useEffect } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { resumeCloudCheck } from '../../../store/sync/checkCloud';

export function useCloudCheck(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(resumeCloudCheck());
  }, [dispatch]);
}
