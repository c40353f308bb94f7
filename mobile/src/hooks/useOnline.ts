import { useStore } from 'zustand';
import { device } from '../store/device.ts';

export const useOnline = (): boolean => useStore(device.state, ({ online }) => online);
