import type { TorchFailure } from '@/services/deviceServices';

export const TORCH_FAILURE_MESSAGES: Record<TorchFailure, { message: string; detail: string }> = {
  busy: {
    message: 'The flashlight is busy',
    detail: 'Close any other app that uses the camera, then try again.',
  },
  overheated: {
    message: 'The flashlight is too hot',
    detail: 'Let the phone cool down, then try again.',
  },
};
