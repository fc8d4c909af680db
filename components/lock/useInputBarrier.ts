import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';

/** Keeps the keyboard and Android's Back button from reaching the screens beneath an overlay. */
export function useInputBarrier(onBack: () => void = () => BackHandler.exitApp()): void {
  useHardwareBack(onBack);
  useEffect(() => Keyboard.dismiss(), []);
}
