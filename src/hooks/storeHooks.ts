import { useDispatch, useSelector } from 'react-redux';
import type { UnitFormat } from '@/domain/units/units';
import { selectUnitFormat } from '@/store/settingsSlice';
import type { AppDispatch, RootState } from '@/store/storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useUnitFormat(): UnitFormat {
  return useAppSelector(selectUnitFormat);
}
